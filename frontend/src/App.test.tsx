import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { App } from './App';
import {
  API_URL,
  buildCommitteeSummary,
  buildToken,
  buildUser,
  createErrorResponse,
  createFakeServices,
  failConnection,
  installFakeServer,
} from './testing';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const INVITE_URL = 'baari://join/K7M4QX';
const ROUTES = {
  'GET /auth/channels': { channels: ['email'] },
  'POST /auth/code/request': null,
  'POST /auth/code/verify': { token: buildToken(), user: buildUser() },
  'GET /me': buildUser(),
  'GET /committees': { items: [buildCommitteeSummary()], pendingRequests: [] },
  'GET /contributions': { items: [] },
  'GET /invites/K7M4QX': {
    name: 'Eid Committee',
    currency: 'PKR',
    contributionMinor: 500_000,
    frequency: 'monthly',
    adminName: 'Sana Malik',
  },
};

function renderApp(token, routes = {}) {
  installFakeServer({ ...ROUTES, ...routes });
  return render(<App services={createFakeServices(token)} apiUrl={API_URL} />);
}

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'ayesha@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');
}

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}

async function fillCacheAndQuit() {
  renderApp(buildToken());
  await screen.findByText('Family Committee');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('baari.queryCache')).toContain('Family Committee'),
  );
  await cleanupAsync();
}

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('a cold start without a connection shows the cached committees', async () => {
  await fillCacheAndQuit();

  renderApp(buildToken(), { 'GET /{path}': failConnection });

  expect(await screen.findByText('Family Committee')).toBeOnTheScreen();
});

test("another account never sees the previous account's cache", async () => {
  await fillCacheAndQuit();

  renderApp(`${buildToken()}-other`, {
    'GET /me': buildUser({ id: 'user-2' }),
    'GET /committees': createErrorResponse(500, 'internal_error'),
  });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('Family Committee')).toBeNull();
});

test('a 401 signs the user out', async () => {
  renderApp(buildToken(), { 'GET /committees': createErrorResponse(401, 'unauthenticated') });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a link that launched the app opens after sign-in', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);
  renderApp(null);

  await signIn();

  expect(await screen.findByText('Eid Committee')).toBeOnTheScreen();
});

test('a link that arrives on the sign-in screen opens after sign-in', async () => {
  renderApp(null);
  await screen.findByRole('button', { name: 'Send code' });

  openLink(INVITE_URL);
  await signIn();

  expect(await screen.findByText('Eid Committee')).toBeOnTheScreen();
});

test('the sign-in screen says that an invite is waiting', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);

  renderApp(null);

  expect(await screen.findByText('Sign in to join.')).toBeOnTheScreen();
});

test('the sign-in screen does not mention an invite that was already opened', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);

  renderApp(buildToken(), { 'GET /invites/K7M4QX': createErrorResponse(401, 'unauthenticated') });

  expect(await screen.findByText('Take your turn.')).toBeOnTheScreen();
});

test('a link opens at once while signed in', async () => {
  renderApp(buildToken());
  await screen.findByText('Family Committee');

  openLink(INVITE_URL);

  expect(await screen.findByText('Eid Committee')).toBeOnTheScreen();
});

test('leaving a linked screen leads to Home', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);
  renderApp(buildToken());
  await screen.findByText('Eid Committee');

  fireEvent.press(screen.getByRole('button', { name: /^(Back|Close)$/ }));

  expect(await screen.findByText('My committees')).toBeOnTheScreen();
});
