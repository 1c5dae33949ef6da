import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { OptionList } from '../overlays/OptionSheet';
import { FieldError } from './FieldFrame';

export function OptionField({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <FieldError error={fieldState.error} />
      <OptionList label={label} options={options} value={field.value} onChange={field.onChange} />
    </View>
  );
}
