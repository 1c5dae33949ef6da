import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { DatePicker } from '../../../src/platform/phone/views/DatePicker';
import { createTypography } from '../../../src/theme';

const props = {
  value: null,
  initialValue: '2000-01-01',
  minimum: '1926-01-01',
  maximum: '2026-01-01',
  locale: 'fa',
  label: 'Date of birth',
  confirmLabel: 'Done',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

const wrapper = ({ children }) => (
  <ThemeProvider theme={createTypography('en')}>{children}</ThemeProvider>
);
const renderPicker = overrides => render(<DatePicker {...props} {...overrides} />, { wrapper });

function getPickerOptions() {
  return Platform.OS === 'ios'
    ? screen.getByLabelText('Date of birth').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

/** Returns the calendar date that the native picker displays for `date`. */
function getDisplayedDate(date) {
  return date.toLocaleDateString('sv', { timeZone: getPickerOptions().timeZoneName });
}

/** Like the native pickers, moves by whole days and keeps the time of day. */
function pickDate(calendarDate) {
  const { value, onValueChange } = getPickerOptions();
  const offsetMs = Date.parse(calendarDate) - Date.parse(getDisplayedDate(value));
  act(() => onValueChange({}, new Date(value.getTime() + offsetMs)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

describe.each([
  ['Asia/Karachi', -300],
  ['America/Chicago', 360],
])('in %s', (timeZone, offsetMinutes) => {
  beforeAll(() => {
    globalThis.setTimeZone(timeZone);
    expect(new Date('1998-03-01').getTimezoneOffset()).toBe(offsetMinutes);
  });

  test.each(['1998-03-01', '1964-02-29'])('confirms %s as picked', calendarDate => {
    renderPicker();
    pickDate(calendarDate);
    expect(props.onConfirm.mock.calls).toEqual([[calendarDate]]);
  });

  test('displays the stored date', () => {
    renderPicker({ value: '1998-03-01' });
    expect(getDisplayedDate(getPickerOptions().value)).toBe('1998-03-01');
  });

  test('offers years before 1970', () => {
    renderPicker();
    expect(getDisplayedDate(getPickerOptions().minimumDate)).toBe('1926-01-01');
  });
});

test('does not confirm the initial value by itself', () => {
  renderPicker();
  expect(props.onConfirm).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('uses the Gregorian calendar in Persian', () => {
    renderPicker();
    expect(getPickerOptions().locale).toBe('fa@calendar=gregorian');
  });
}

if (Platform.OS === 'android') {
  test('does not reopen the dialog on a re-render', () => {
    renderPicker();
    screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports a cancelled dialog', () => {
    renderPicker();
    getPickerOptions().onDismiss();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    renderPicker().unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
