import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it and lets the resulting validation settle. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** Waits until the button is enabled, then presses it. */
export async function pressEnabledButton(name: string): Promise<void> {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}

/** Presses a sheet's button whose name equals that of the control that opened the sheet. */
export async function pressLastButton(name: string): Promise<void> {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  if (button) await act(async () => void fireEvent.press(button));
}
