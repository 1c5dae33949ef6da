import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import { Button, ListRow, Sheet } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, spacing } from '../../../theme';

const PICKER_STYLE = {
  minHeight: 56,
  paddingHorizontal: spacing.md,
  borderWidth: 0,
  borderRadius: radii.button,
  backgroundColor: colors.page,
};

/** A row whose value is chosen with the system's picker, and applied on Done. */
export function PickerRow({ icon, label, options, value, onChange }) {
  const { t } = useLocale();
  const { fonts } = useTheme();
  const [pendingValue, setPendingValue] = useState(null);
  const textStyle = { color: colors.text, fontFamily: fonts.semibold, fontSize: 18 };

  function applyValue() {
    setPendingValue(null);
    if (pendingValue !== value) onChange(pendingValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value).label}
        onPress={() => setPendingValue(value)}
      />
      {pendingValue && (
        <Sheet
          title={label}
          footer={<Button label={t('common.done')} onPress={applyValue} />}
          onClose={() => setPendingValue(null)}
        >
          <Picker
            accessibilityLabel={label}
            selectedValue={pendingValue}
            style={[PICKER_STYLE, textStyle]}
            itemStyle={textStyle}
            onValueChange={nextValue => setPendingValue(nextValue)}
          >
            {options.map(option => (
              <Picker.Item key={option.value} value={option.value} label={option.label} />
            ))}
          </Picker>
        </Sheet>
      )}
    </>
  );
}
