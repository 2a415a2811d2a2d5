import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import {dateTimePicker} from '../../services/native/dateTimePicker';

jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function getNativeProps() {
  const nativePicker =
    dateTimePicker.presentation === 'dialog'
      ? DateTimePickerAndroid.open
      : NativeDateTimePicker;
  return nativePicker.mock.lastCall[0];
}

function createPicker(mode, value, onChange = jest.fn()) {
  return (
    <dateTimePicker.Component
      mode={mode}
      value={value}
      onChange={onChange}
      onCancel={jest.fn()}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['date', '2026-02-14'],
  ['time', '02:30'],
])('returns an unchanged %s as it was given', (mode, value) => {
  const onChange = jest.fn();
  render(createPicker(mode, value, onChange));

  getNativeProps().onValueChange({}, getNativeProps().value);

  expect(onChange).toHaveBeenCalledWith(value);
});

it('returns the local date of a late evening', () => {
  const onChange = jest.fn();
  render(createPicker('date', '2026-01-01', onChange));

  getNativeProps().onValueChange({}, new Date(2026, 1, 14, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2026-02-14');
});

it('calls the newest onChange without reopening the dialog', () => {
  const onChange = jest.fn();
  const {rerender} = render(createPicker('time', '09:00'));
  rerender(createPicker('time', '09:00', onChange));

  getNativeProps().onValueChange({}, new Date(2026, 1, 14, 17, 21));

  expect(onChange).toHaveBeenCalledWith('17:21');
  expect(DateTimePickerAndroid.open.mock.calls.length).toBeLessThan(2);
});
