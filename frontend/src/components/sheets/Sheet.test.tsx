import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { renderWithProviders } from '../../testing';
import { durations } from '../../theme';
import { Button } from '../buttons/Button';
import { useToast } from '../feedback/ToastProvider';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

function InviteSheet() {
  const sheet = useSheet();
  const showToast = useToast();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <Sheet {...sheet.props} title="Invite">
        <Button label="Copy" onPress={() => showToast('Copied')} />
      </Sheet>
    </>
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const finishSlide = () => act(() => jest.advanceTimersByTime(durations.normal));

beforeEach(async () => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
  renderWithProviders(<InviteSheet />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));
});

afterEach(() => jest.useRealTimers());

it('stays mounted until it has slid out', () => {
  pressButton('Close');
  expect(screen.getByLabelText('Invite')).toBeOnTheScreen();

  finishSlide();
  expect(screen.queryByLabelText('Invite')).toBeNull();
});

it('hides only the keyboard on a backdrop press while the keyboard is open', () => {
  KeyboardController.isVisible.mockReturnValueOnce(true);

  fireEvent.press(screen.getByTestId('sheet-backdrop'));
  finishSlide();

  expect(KeyboardController.dismiss).toHaveBeenCalled();
  expect(screen.getByLabelText('Invite')).toBeOnTheScreen();
});

it('shows a toast inside its modal', () => {
  pressButton('Copy');

  expect(within(screen.getByLabelText('Invite')).getByRole('alert')).toHaveTextContent('Copied');
});

it('leaves its toast on the screen when it closes', () => {
  pressButton('Copy');

  pressButton('Close');
  finishSlide();

  expect(screen.getByRole('alert')).toHaveTextContent('Copied');
});
