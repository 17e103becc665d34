import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/render';
import { ReasonSheet } from './ReasonSheet';

function renderSheet(reason: string) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  renderWithProviders(
    <ReasonSheet isVisible title="Reject proof" confirmLabel="Reject" {...handlers} />,
  );
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  return handlers;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

describe('ReasonSheet', () => {
  it('requires a reason', () => {
    const { onConfirm } = renderSheet('   ');

    pressButton('Reject');

    expect(screen.getByRole('alert')).toHaveTextContent('Give a reason');
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('confirms with the trimmed reason', () => {
    const { onConfirm } = renderSheet(' Wrong amount\n');

    pressButton('Reject');

    expect(onConfirm).toHaveBeenCalledWith('Wrong amount');
  });

  it("closes on Android's back button while it is empty", () => {
    const { onClose } = renderSheet('');

    fireEvent(screen.getByText('Reject proof'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks before it discards a typed reason', () => {
    const { onClose } = renderSheet('Wrong amount');

    pressButton('Close');
    expect(onClose).not.toHaveBeenCalled();

    pressButton('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
