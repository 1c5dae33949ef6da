import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toCalendarDate } from '@rifqa/rules';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';

// The pickers run in UTC, so neither the phone's time zone nor its history can shift a date.
const TIME_ZONE = 'UTC';
const parseDate = calendarDate => new Date(`${calendarDate}T00:00:00Z`);

function getPickerOptions({ minimum, maximum }) {
  return {
    mode: 'date',
    timeZoneName: TIME_ZONE,
    minimumDate: parseDate(minimum),
    maximumDate: parseDate(maximum),
  };
}

function DateSpinner({
  value,
  initialValue,
  minimum,
  maximum,
  locale,
  label,
  confirmLabel,
  onConfirm,
}) {
  const [selectedDate, setSelectedDate] = useState(value ?? initialValue);

  return (
    <Column>
      <DateTimePicker
        {...getPickerOptions({ minimum, maximum })}
        value={parseDate(selectedDate)}
        display="spinner"
        // Persian, Pashto and Saudi Arabic locales default to other calendars.
        locale={`${locale}@calendar=gregorian`}
        accessibilityLabel={label}
        style={styles.spinner}
        onValueChange={(event, date) => setSelectedDate(toCalendarDate(date))}
      />
      <Button label={confirmLabel} onPress={() => onConfirm(selectedDate)} />
    </Column>
  );
}

function DateDialog(props) {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  // Opens once per mount: opening again on a re-render would reset the selection.
  useEffect(() => {
    const { value, initialValue, minimum, maximum, confirmLabel } = latestProps.current;
    DateTimePickerAndroid.open({
      ...getPickerOptions({ minimum, maximum }),
      value: parseDate(value ?? initialValue),
      startOnYearSelection: true,
      positiveButton: { label: confirmLabel },
      onValueChange: (event, date) => latestProps.current.onConfirm(toCalendarDate(date)),
      onDismiss: () => latestProps.current.onDismiss(),
      onError: () => latestProps.current.onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export const DatePicker = Platform.select({ ios: DateSpinner, android: DateDialog });

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
