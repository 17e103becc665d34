import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../testing/render';
import { Button } from '../buttons/Button';
import { useToast } from './ToastProvider';

function CopyButton() {
  const showToast = useToast();
  return <Button label="Copy" onPress={() => showToast('Copied')} />;
}

describe('Toast', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    renderWithProviders(<CopyButton />);
    fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
  });

  afterEach(() => jest.useRealTimers());

  it('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
  });

  it('disappears after four seconds', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Copied');

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
