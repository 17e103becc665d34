import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Button } from '../../components';
import { getDeviceTimeZone } from '../../i18n';
import {
  API_URL,
  buildToken,
  buildUser,
  createFakeServices,
  failConnection,
  installFakeServer,
  renderWithProviders,
  setOnline,
} from '../../testing';
import { useSession } from './SessionProvider';
import { clearSession, loadSession, saveSession } from './sessionStorage';
import { createSessionStore } from './sessionStore';
import { useSessionRenewal } from './useSessionRenewal';

const SESSION = { token: 'first-token', user: buildUser() };
const OTHER_SESSION = { token: 'second-token', user: buildUser({ id: 'user-2' }) };

function SignOutButton() {
  return <Button label="Sign out" onPress={useSession().signOut} />;
}

function Renewal() {
  useSessionRenewal();
  return null;
}

test('restores an expired session without a connection', async () => {
  const { tokenStorage } = createFakeServices();
  const session = { ...SESSION, token: buildToken(new Date(0)) };
  await saveSession(tokenStorage, session);
  installFakeServer({ 'GET /me': failConnection });

  expect(await loadSession(tokenStorage, API_URL)).toEqual(session);
});

test("loads the profile when the cached user is not the token's", async () => {
  const { tokenStorage } = createFakeServices();
  await saveSession(tokenStorage, SESSION);
  await tokenStorage.setToken(OTHER_SESSION.token);
  installFakeServer({ 'GET /me': OTHER_SESSION.user });

  expect(await loadSession(tokenStorage, API_URL)).toEqual(OTHER_SESSION);
});

test("ending a session erases the account's data and nothing else", async () => {
  const services = createFakeServices();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await saveSession(services.tokenStorage, SESSION);
  await AsyncStorage.setItem('baari.queryCache', '{}');
  await AsyncStorage.setItem('baari.scheduledReminderIds', '[]');
  await AsyncStorage.setItem('baari.locale', 'ur');
  services.localNotifications.scheduled.set('reminder-1', {});

  await clearSession(services);

  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['baari.locale']);
  expect(services.localNotifications.scheduled.size).toBe(0);
  expect(clearDiskCache).toHaveBeenCalled();
  expect(services.fileStorage.clearCache).toHaveBeenCalled();
});

test("late responses of an earlier session leave the next user's session alone", async () => {
  const store = createSessionStore(createFakeServices(), OTHER_SESSION);

  await store.updateUser(SESSION.user);
  await store.replaceToken(SESSION.token, 'renewed-token');
  await store.expireToken(SESSION.token);

  expect(store.getSession()).toEqual(OTHER_SESSION);
});

test.each([
  ['online', null],
  ['offline', failConnection],
])('signing out %s requests revocation and deletes the token', async (_name, response) => {
  const { server, services } = renderWithProviders(<SignOutButton />, {
    routes: { 'POST /auth/sign-out': response },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1));
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('opening the app renews the token and reports the time zone and language', async () => {
  const token = buildToken(new Date('2300-01-01'));
  const { server, services } = renderWithProviders(<Renewal />, {
    token: buildToken(new Date(Date.now() + 86_400_000)),
    locale: 'ur',
    routes: { 'POST /auth/refresh': { token }, 'PATCH /me': buildUser() },
  });

  await waitFor(() => expect(server.getRequests('PATCH /me')).toHaveLength(1));

  expect(server.getRequests('PATCH /me')[0].body).toEqual({
    locale: 'ur',
    timeZone: getDeviceTimeZone(),
  });
  expect(await services.tokenStorage.getToken()).toBe(token);
});

test('a token that was just issued is not renewed', async () => {
  const { server } = renderWithProviders(<Renewal />, {
    token: buildToken(new Date(Date.now() + 180 * 86_400_000)),
    routes: { 'PATCH /me': buildUser() },
  });

  await waitFor(() => expect(server.getRequests('PATCH /me')).toHaveLength(1));

  expect(server.getRequests('POST /auth/refresh')).toEqual([]);
});

test.each([
  ['failed', failConnection, 2],
  ['successful', buildUser(), 1],
])(
  'reconnection repeats only a failed time zone report: %s',
  async (_name, response, expectedCount) => {
    const { server, queryClient } = renderWithProviders(<Renewal />, {
      token: buildToken(new Date('2300-01-01')),
      routes: { 'PATCH /me': response },
    });
    await waitFor(() => expect(server.getRequests('PATCH /me')).toHaveLength(1));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    setOnline(false);
    await act(async () => onlineManager.setOnline(true));

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(server.getRequests('PATCH /me')).toHaveLength(expectedCount);
  },
);
