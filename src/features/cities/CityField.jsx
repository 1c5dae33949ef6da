import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ListRow, SearchInput, SelectRow, Sheet, Text } from '../../components';
import { useLocale } from '../../hooks';
import { searchCities } from './searchCities';

function CitySheet({ title, onSelect, onClose }) {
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

export function CityField({ control, context }) {
  const { t, formatCity } = useLocale();
  const { field, fieldState } = useController({ control, name: 'city' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('city.question', { context });

  return (
    <>
      <SelectRow
        label={label}
        valueText={field.value && formatCity(field.value)}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CitySheet title={label} onSelect={field.onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
