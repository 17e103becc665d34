import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildUser,
  createErrorResponse,
  createFakeServices,
  failConnection,
  pressButton,
  renderWithProviders,
  type FakeRoutes,
} from '../../testing';
import { storeQueuedProof } from '../../testing/queuedProofs';
import { ProfileScreen } from './ProfileScreen';

function renderProfile(routes: FakeRoutes = {}) {
  return renderWithProviders(<ProfileScreen />, {
    routes: { 'PATCH /me': ({ body }) => buildUser(body as object), ...routes },
  });
}

describe('ProfileScreen', () => {
  it('shows a changed name and phone after saving', async () => {
    renderProfile();

    await pressButton('Edit profile');
    fireEvent.changeText(screen.getByLabelText('Your name'), "Ayesha O'Neil");
    fireEvent.changeText(screen.getByLabelText('Phone (optional)'), '300-1234567');
    await pressButton('Save');

    expect(await screen.findByText("Ayesha O'Neil")).toBeOnTheScreen();
    expect(screen.getByText('0300 1234567')).toBeOnTheScreen();
  });

  it('turns notifications off', async () => {
    const { server } = renderProfile();

    fireEvent.press(await screen.findByRole('switch', { name: 'Notifications' }));

    await waitFor(() =>
      expect(server.getRequests('PATCH /me')).toMatchObject([
        { body: { notificationsEnabled: false } },
      ]),
    );
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  it('restores the notification switch when saving fails', async () => {
    renderProfile({ 'PATCH /me': failConnection });

    fireEvent.press(await screen.findByRole('switch', { name: 'Notifications' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't connect/);
    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });

  it('links to the system settings when the phone blocks notifications', async () => {
    const services = createFakeServices();
    services.localNotifications.getPermission.mockResolvedValue('denied');
    renderWithProviders(<ProfileScreen />, { services });

    await pressButton('Settings');

    expect(services.systemSettings.openSettings).toHaveBeenCalled();
  });

  it('deletes the token on sign-out', async () => {
    const { services } = renderProfile();

    await pressButton('Sign out');
    fireEvent.press(
      within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
    );

    await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
  });

  it('warns about unsent proofs before signing out', async () => {
    await storeQueuedProof({ status: 'refused' });
    renderProfile();

    await pressButton('Sign out');

    expect(await screen.findByText("1 proof hasn't been sent yet")).toBeOnTheScreen();
  });

  it('explains why a sole admin cannot delete the account', async () => {
    renderProfile({ 'DELETE /me': createErrorResponse(422, 'sole_admin') });

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/the only admin/);
  });
});
