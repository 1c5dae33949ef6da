import { CHOICES, SPOKEN_LANGUAGES } from '@rifqa/rules';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useLocale } from '../../i18n/useLocale';
import { ChipGroup } from '../Chip';
import { Column } from '../layout';
import { OptionRowGroup } from '../OptionRow';
import { FieldError } from './FieldFrame';

/** Returns the translated options of a profile field. A field outside CHOICES is a boolean. */
export function useChoiceOptions(name, gender) {
  const { t, language, formatChoice } = useLocale();
  return useMemo(() => {
    if (name !== 'languages') {
      const values = CHOICES[name] ?? [false, true];
      return values.map(value => ({ value, label: formatChoice(name, value, gender) }));
    }
    const collator = new Intl.Collator(language);
    return SPOKEN_LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) })).sort(
      (first, second) => collator.compare(first.label, second.label),
    );
  }, [name, gender, t, language, formatChoice]);
}

/** Chips, or large rows with `isProminent`. With `isOptional`, pressing the chosen one clears it. */
export function ChoiceField({ control, name, gender, isOptional, isProminent }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const options = useChoiceOptions(name, gender);
  const Group = isProminent ? OptionRowGroup : ChipGroup;
  return (
    <Column>
      <Group
        label={t(`fields.${name}`)}
        options={options}
        value={field.value}
        onChange={value => field.onChange(isOptional && value === field.value ? null : value)}
      />
      <FieldError error={fieldState.error} />
    </Column>
  );
}
