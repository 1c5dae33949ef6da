import { getLatestBirthDate, LIMITS, toCalendarDate } from '@rifqa/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { Column, FieldError, Flex, Icon, Sheet, Text, TouchableRow } from '../../../components';
import { useLocale, usePlatform } from '../../../hooks';
import { colors, radii } from '../../../theme';

const INITIAL_AGE = 25;

const Trigger = styled(TouchableRow)`
  gap: 14px;
  min-height: 60px;
  padding: 8px 20px;
  border-radius: ${radii.button}px;
  background-color: ${colors.tint};
`;

// Android's picker is a dialog of its own, which would open over an empty sheet.
const PickerFrame = Platform.select({ android: ({ children }) => children, default: Sheet });

export function BirthDateField({ control, context }) {
  const { t, language, formatCalendarDate } = useLocale();
  const { views } = usePlatform();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fields.birthDate');
  const now = new Date();

  function confirmDate(birthDate) {
    field.onChange(birthDate);
    setIsOpen(false);
  }

  return (
    <Column>
      <Trigger onPress={() => setIsOpen(true)}>
        <Icon name="calendar-outline" size={24} />
        <Flex>
          <Text
            variant={field.value ? 'caption' : 'body'}
            weight={field.value ? 'semibold' : 'bold'}
            color="deepRose"
          >
            {label}
          </Text>
          {field.value && (
            <Text weight="bold" color="deepRose">
              {formatCalendarDate(field.value)}
            </Text>
          )}
        </Flex>
      </Trigger>
      <FieldError error={fieldState.error} context={context} />
      {isOpen && (
        <PickerFrame title={label} onClose={() => setIsOpen(false)}>
          <views.DatePicker
            value={field.value}
            initialValue={getLatestBirthDate(INITIAL_AGE, now)}
            minimum={getLatestBirthDate(LIMITS.ageMax, now)}
            // Stopping the picker at 18 years would steer a minor to a false date.
            maximum={toCalendarDate(now)}
            locale={language}
            label={label}
            confirmLabel={t('common.done')}
            onConfirm={confirmDate}
            onDismiss={() => setIsOpen(false)}
          />
        </PickerFrame>
      )}
    </Column>
  );
}
