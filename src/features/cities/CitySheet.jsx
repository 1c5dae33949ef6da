import { useState } from 'react';
import { View } from 'react-native';
import { ListRow, SearchInput, Sheet, Text } from '../../components';
import { useLocale } from '../../hooks';
import { searchCities } from './searchCities';

export default function CitySheet({ title, onSelect, onClose }) {
  const { t, formatList } = useLocale();
  const [searchText, setSearchText] = useState('');
  const cities = searchCities(searchText);
  const hint = searchText.trim().length > 1 ? t('city.noMatches') : t('city.hint');

  return (
    <Sheet
      isTall
      title={title}
      header={<SearchInput label={t('city.search')} onSearch={setSearchText} />}
      onClose={onClose}
    >
      {cities.length === 0 && <Text color="textSecondary">{hint}</Text>}
      <View>
        {cities.map(city => (
          <ListRow
            key={city.id}
            icon="location-outline"
            label={city.name}
            description={formatList([city.region, t(`countries.${city.country}`)].filter(Boolean))}
            onPress={() => {
              onSelect(city);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
