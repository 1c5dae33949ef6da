import { useController } from 'react-hook-form';
import { useLocale } from '../../i18n/useLocale';
import { ChipGroup } from '../Chip';
import { Column } from '../layout';
import { OptionRowGroup } from '../OptionRow';
import { FieldError } from './FieldFrame';
import { useChoiceOptions } from './useChoiceOptions';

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
