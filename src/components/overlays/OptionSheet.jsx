import { useState } from 'react';
import { View } from 'react-native';
import { matchesSearch } from '../../i18n/matchesSearch';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchInput } from '../SearchInput';
import { Text } from '../Text';
import { toggleValue } from '../toggleValue';
import { Sheet } from './Sheet';

const ICONS_BY_ROLE = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** Rows for `{value, label, description}` options. `value` is an array when several can be chosen. */
export function OptionList({ label, options, value, onChange }) {
  const isMultiple = Array.isArray(value);
  const role = isMultiple ? 'checkbox' : 'radio';
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
        const { selected, unselected } = ICONS_BY_ROLE[role];
        return (
          <ListRow
            key={option.value}
            role={role}
            aria-checked={isSelected}
            label={option.label}
            labelLanguage={option.language}
            description={option.description}
            accessory={
              <Icon
                name={isSelected ? selected : unselected}
                size={24}
                color={isSelected ? 'rose' : 'inactive'}
              />
            }
            onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
          />
        );
      })}
    </View>
  );
}

/** A searchable OptionList. Choosing closes it, unless several can be chosen. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const isMultiple = Array.isArray(value);
  const matches = options.filter(({ label, description = '' }) =>
    matchesSearch(`${label} ${description}`, searchText),
  );

  function selectValue(nextValue) {
    onChange(nextValue);
    if (!isMultiple) onClose();
  }

  return (
    <Sheet
      isTall
      title={title}
      header={<SearchInput label={t('common.search')} onSearch={setSearchText} />}
      footer={isMultiple && <Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <OptionList label={title} options={matches} value={value} onChange={selectValue} />
      {matches.length === 0 && <Text color="textSecondary">{t('common.noMatches')}</Text>}
    </Sheet>
  );
}
