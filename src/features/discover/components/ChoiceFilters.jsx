import { useState } from 'react';
import { ChipGroup, ListRow, OptionSheet, useChoiceOptions } from '../../../components';
import { useLocale } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { FilterPanel } from './FilterPanel';

/** The options describe the people being searched for, who are of the other gender. */
function useFilterOptions(field) {
  const { gender } = useActiveProfile();
  return useChoiceOptions(field, gender === 'male' ? 'female' : 'male');
}

/** Edits `filters[name]`, a set of values of the profile field `field`. */
export function ChipFilter({ name, field = name, filters, onChange }) {
  const { t } = useLocale();
  const options = useFilterOptions(field);
  return (
    <ChipGroup
      label={t(`fields.${field}`)}
      options={options}
      value={filters[name]}
      onChange={values => onChange({ [name]: values })}
    />
  );
}

/** Like ChipFilter, for a field with too many values to show at once. */
export function SearchableFilter({ name, field = name, filters, onChange }) {
  const { t, formatList } = useLocale();
  const options = useFilterOptions(field);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`fields.${field}`);
  const selectedLabels = options
    .filter(option => filters[name].includes(option.value))
    .map(option => option.label);

  return (
    <FilterPanel>
      <ListRow
        label={label}
        description={formatList(selectedLabels) || t('filters.any')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={filters[name]}
          onChange={values => onChange({ [name]: values })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FilterPanel>
  );
}
