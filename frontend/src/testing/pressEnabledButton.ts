import { screen } from '@testing-library/react-native';

import { pressButton } from './interactions';

/** Waits until the button is enabled, then presses it. */
export async function pressEnabledButton(name: string): Promise<void> {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}
