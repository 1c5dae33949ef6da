import { useState } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../Icon';
import { Flex } from '../layout';
import { OptionSheet } from '../overlays/OptionSheet';
import { Text } from '../Text';
import { TouchableRow } from '../Touchable';
import { FieldFrame } from './FieldFrame';

const Trigger = styled(TouchableRow)`
  flex: 1;
  gap: 0;
  padding: 17px 20px;
`;

/** A field whose value is chosen in a sheet. */
export function SelectRow({ label, valueText, error, onPress }) {
  const { t } = useLocale();
  const shownText = valueText || t('common.choose');
  return (
    <FieldFrame label={label} error={error}>
      <Trigger aria-label={`${label}: ${shownText}`} onPress={onPress}>
        <Flex>
          <Text color={valueText ? 'text' : 'textMuted'}>{shownText}</Text>
        </Flex>
        <Icon name="chevron-down" size={18} color="inactive" />
      </Trigger>
    </FieldFrame>
  );
}

export function SelectField({ control, name, label, options }) {
  const { formatList } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter(option => [field.value].flat().includes(option.value));

  return (
    <>
      <SelectRow
        label={label}
        valueText={formatList(selectedOptions.map(option => option.label))}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
