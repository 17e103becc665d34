import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = { mode: 'date', title: 'Start date', value: new Date(2027, 0, 10) };
const SELECTED_DATE = new Date(2027, 0, 31);

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => DateTimePickerAndroid.open.mockClear());

it('opens the dialog once and confirms through the latest callback', () => {
  const onConfirm = jest.fn();
  const { rerender } = render(<DateTimePicker {...PROPS} onConfirm={jest.fn()} />);
  rerender(<DateTimePicker {...PROPS} onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, SELECTED_DATE);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

it('cancels when the dialog is dismissed', () => {
  const onCancel = jest.fn();
  render(<DateTimePicker {...PROPS} onCancel={onCancel} />);

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});
