import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { renderWithProviders } from '../../testing/render';
import { AmountField } from './AmountField';
import type { ControlProps } from './Field';
import { PhoneField } from './PhoneField';
import { Stepper } from './Stepper';

function renderControlled<Value>(
  initialValue: Value,
  renderField: (props: ControlProps<Value>) => ReactElement,
) {
  const onChange = jest.fn();
  function ControlledField() {
    const [value, setValue] = useState(initialValue);
    return renderField({ value, onChange: onChange.mockImplementation(setValue) });
  }
  renderWithProviders(<ControlledField />);
  return onChange;
}

describe('PhoneField', () => {
  const renderPhoneField = (value = '') =>
    renderControlled(value, (props) => <PhoneField label="Phone" {...props} />);

  it.each([
    '300 1234567',
    '0300-1234567',
    '+92 300 1234567',
    '0092 300 1234567',
    '923001234567',
    '۰۳۰۰۱۲۳۴۵۶۷',
    '\u202A+92 300 1234567\u202C',
  ])('reads %s as one number', (text) => {
    const onChange = renderPhoneField();

    fireEvent.changeText(screen.getByLabelText('Phone'), text);

    expect(onChange).toHaveBeenLastCalledWith('+923001234567');
  });

  it('shows typed Urdu digits as Latin ones', () => {
    renderPhoneField();

    fireEvent.changeText(screen.getByLabelText('Phone'), '۰۳۰۰');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0300');
  });

  it('takes the calling code from a pasted international number', () => {
    renderPhoneField();

    fireEvent.changeText(screen.getByLabelText('Phone'), '+49 1512 3456789');

    expect(screen.getByRole('button', { name: 'Country code: +49' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('1512 3456789');
  });

  it('applies the chosen country to a national number', () => {
    const onChange = renderPhoneField();

    fireEvent.press(screen.getByRole('button', { name: 'Country code: +92' }));
    fireEvent.press(screen.getByRole('radio', { name: /United Kingdom/ }));
    fireEvent.changeText(screen.getByLabelText('Phone'), '07400 123456');

    expect(onChange).toHaveBeenLastCalledWith('+447400123456');
  });

  it('reports a cleared number as empty', () => {
    const onChange = renderPhoneField('+923001234567');

    fireEvent.changeText(screen.getByLabelText('Phone'), '');

    expect(onChange).toHaveBeenLastCalledWith('');
  });
});

describe('AmountField', () => {
  it.each([
    ['groups a valid amount', 'Rs. 150000/-', '150,000'],
    ['keeps an ambiguous amount as typed', '10.000', '10.000'],
  ])('%s on blur', (_name, text, expected) => {
    renderControlled(text, (props) => <AmountField label="Amount" currency="PKR" {...props} />);

    fireEvent(screen.getByLabelText('Amount'), 'blur');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expected);
  });
});

describe('Stepper', () => {
  const renderStepper = (value: number) =>
    renderControlled(value, (props) => <Stepper label="Slots" min={2} max={50} {...props} />);

  it('steps up to its maximum', () => {
    renderStepper(49);

    fireEvent.press(screen.getByRole('button', { name: 'Increase Slots' }));

    expect(screen.getByLabelText('Slots')).toHaveDisplayValue('50');
    expect(screen.getByRole('button', { name: 'Increase Slots' })).toBeDisabled();
  });

  it('accepts Urdu digits', () => {
    const onChange = renderStepper(5);

    fireEvent.changeText(screen.getByLabelText('Slots'), '۱۲');

    expect(onChange).toHaveBeenLastCalledWith(12);
  });

  it('names the range when the typed number is outside it', () => {
    renderStepper(5);

    fireEvent.changeText(screen.getByLabelText('Slots'), '60');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 2 to 50');
  });
});
