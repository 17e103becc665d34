import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../services';
import { createFakeServices } from '../../testing/createFakeServices';
import { renderWithProviders } from '../../testing/render';
import { Button } from '../buttons/Button';
import { DateField, TimeField } from './DateTimeFields';

function DateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <Button label="Pick" onPress={() => onConfirm(new Date(2027, 2, 1, 0, 30))} />;
}

function pickValue(field: ReactElement) {
  renderWithProviders(field, { services: { ...createFakeServices(), DateTimePicker } });
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button', { name: 'Pick' }));
}

it('DateField reports the local calendar date', () => {
  const onChange = jest.fn();

  pickValue(<DateField label="Start date" value="2027-01-31" onChange={onChange} />);

  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});

it('TimeField reports the local time of day', () => {
  const onChange = jest.fn();

  pickValue(<TimeField label="Time" value="09:00" onChange={onChange} />);

  expect(onChange).toHaveBeenCalledWith('00:30');
});
