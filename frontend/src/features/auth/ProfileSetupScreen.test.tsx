import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../testing/builders';
import { renderScreen } from '../../testing/render';
import { ProfileSetupScreen } from './ProfileSetupScreen';

function submitName(address: string, name: string) {
  const { server } = renderScreen('ProfileSetup', ProfileSetupScreen, {
    user: buildUser({ address, displayName: '' }),
    routes: { 'PATCH /me': buildUser() },
  });
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  return server;
}

describe('ProfileSetupScreen', () => {
  it('requires a name', async () => {
    const server = submitName('sana@example.com', '  ');

    expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in');
    expect(server.getRequests('PATCH /me')).toEqual([]);
  });

  it.each([
    ['saves a name without a phone', 'sana@example.com', ''],
    ['suggests the sign-in number as the contact phone', '+923001234567', '+923001234567'],
  ])('%s', async (_name, address, phone) => {
    const server = submitName(address, ' Sana Malik ');

    await waitFor(() =>
      expect(server.getRequests('PATCH /me')).toMatchObject([
        { body: { displayName: 'Sana Malik', phone } },
      ]),
    );
  });
});
