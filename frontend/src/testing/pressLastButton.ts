import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a sheet's button whose name equals that of the control that opened the sheet. */
export async function pressLastButton(name: string): Promise<void> {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  if (button) await act(async () => void fireEvent.press(button));
}
