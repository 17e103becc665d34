import type { ComponentProps, ComponentType } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { AmountField } from './AmountField';
import { DateField } from './DateTimeFields';
import type { ControlProps } from './Field';
import { PhoneField } from './PhoneField';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';
import { SwitchRow } from './Switch';
import { TextField } from './TextField';

/** Returns `Component` with its value, error and focus bound to a react-hook-form field. */
function bindToForm<Props extends Pick<ControlProps<unknown>, 'value'>>(
  Component: ComponentType<Props>,
) {
  return function FormField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
  }: Omit<Props, 'value' | 'onChange'> & {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, Props['value']>;
  }) {
    const {
      field: { value, onChange, onBlur, ref },
      fieldState,
    } = useController({ control, name });
    const boundProps = { error: fieldState.error?.message, ...props, value, onChange, onBlur, ref };
    // TypeScript cannot infer that a generic Omit plus the omitted props is Props again.
    return <Component {...(boundProps as unknown as Props)} />;
  };
}

export const FormAmountField = bindToForm(AmountField);
export const FormDateField = bindToForm(DateField);
export const FormPhoneField = bindToForm(PhoneField);
export const FormSegmentedControl =
  bindToForm<ComponentProps<typeof SegmentedControl<string>>>(SegmentedControl);
export const FormStepper = bindToForm(Stepper);
export const FormSwitchRow = bindToForm(SwitchRow);
export const FormTextField = bindToForm(TextField);
