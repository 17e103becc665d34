import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, failConnection, type FakeRoutes } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/render';
import { SignInScreen } from './SignInScreen';

const REQUEST_ROUTE = 'POST /auth/code/request';

function renderSignIn(routes: FakeRoutes = {}) {
  return renderScreen('SignIn', SignInScreen, {
    user: null,
    routes: {
      'GET /auth/channels': { channels: ['email', 'sms'] },
      [REQUEST_ROUTE]: null,
      ...routes,
    },
  });
}

function sendCode(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

describe('SignInScreen', () => {
  it('sends a code to a phone number', async () => {
    const { server, getCurrentRoute } = renderSignIn();

    sendCode('Phone number', '0300-1234567');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('VerifyCode'));
    expect(server.getRequests(REQUEST_ROUTE)).toMatchObject([
      { body: { phone: '+923001234567', locale: 'en' } },
    ]);
  });

  it('normalizes an e-mail address', async () => {
    const { getCurrentRoute } = renderSignIn();

    fireEvent.press(screen.getByRole('radio', { name: 'E-mail' }));
    sendCode('E-mail address', ' Sana@Example.COM ');

    await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ address: 'sana@example.com' }));
  });

  it('offers only e-mail when the server sends no SMS', async () => {
    renderSignIn({ 'GET /auth/channels': { channels: ['email'] } });

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
  });

  it('refuses an incomplete phone number', async () => {
    const { server } = renderSignIn();

    sendCode('Phone number', '0300 123');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your full mobile number');
    expect(server.getRequests(REQUEST_ROUTE)).toEqual([]);
  });

  it('keeps the number when delivery fails', async () => {
    renderSignIn({ [REQUEST_ROUTE]: createErrorResponse(503, 'delivery_failed') });

    sendCode('Phone number', '0300 1234567');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't send the code/);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0300 1234567');
  });

  it('returns to the code screen when the same number is rate limited', async () => {
    const { server, navigation, getCurrentRoute } = renderSignIn();
    sendCode('Phone number', '0300 1234567');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('VerifyCode'));
    act(() => navigation.goBack());
    server.setRoutes({ [REQUEST_ROUTE]: createErrorResponse(429, 'rate_limited') });

    sendCode('Phone number', '0300 1234567');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('VerifyCode'));
  });

  it('opens the code screen when the retry of a lost response is rate limited', async () => {
    const { server, getCurrentRoute } = renderSignIn({ [REQUEST_ROUTE]: failConnection });
    sendCode('Phone number', '0300 1234567');
    await screen.findByRole('alert');
    server.setRoutes({ [REQUEST_ROUTE]: createErrorResponse(429, 'rate_limited') });

    sendCode('Phone number', '0300 1234567');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('VerifyCode'));
  });

  it('switches to Urdu', async () => {
    renderSignIn();

    fireEvent.press(screen.getByRole('button', { name: 'اردو' }));

    expect(await screen.findByRole('button', { name: 'کوڈ بھیجیں' })).toBeOnTheScreen();
  });
});
