import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/render';
import { Button } from './Button';

describe('Button', () => {
  it.each([
    ['reports a press', {}, 1],
    ['ignores a press while busy', { isBusy: true }, 0],
    ['ignores a press while disabled', { disabled: true }, 0],
  ])('%s', async (_name, props, expectedCount) => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });
});
