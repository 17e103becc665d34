import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../testing';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Spinner',
}));

const SELECTED_DATE = new Date(2027, 0, 31);

function renderAndSelectDate() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderWithProviders(
    <DateTimePicker mode="date" title="Start date" value={new Date(2027, 0, 10)} {...callbacks} />,
  );
  fireEvent(screen.UNSAFE_getByType('Spinner'), 'valueChange', {}, SELECTED_DATE);
  return callbacks;
}

it('confirms the selected date on Done', async () => {
  const { onConfirm } = renderAndSelectDate();

  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

it('discards the selection when the sheet is closed', async () => {
  const { onConfirm, onCancel } = renderAndSelectDate();

  await pressButton('Close');

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
