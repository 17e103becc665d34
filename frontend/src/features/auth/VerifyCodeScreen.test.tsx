import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildToken, buildUser } from '../../testing/builders';
import { createErrorResponse, failConnection, type FakeRoutes } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/render';
import { VerifyCodeScreen } from './VerifyCodeScreen';

const VERIFY_ROUTE = 'POST /auth/code/verify';
const email = 'sana@example.com';

function renderVerifyCode(routes: FakeRoutes = {}) {
  return renderScreen('VerifyCode', VerifyCodeScreen, {
    user: null,
    params: { address: email },
    routes: { [VERIFY_ROUTE]: { token: buildToken(), user: buildUser() }, ...routes },
  });
}

const getCodeInput = () => screen.getByLabelText('Sign-in code');

describe('VerifyCodeScreen', () => {
  afterEach(() => jest.useRealTimers());

  it.each(['482109', '482 109', '۴۸۲۱۰۹', '٤٨٢١٠٩', 'For 10 minutes your code is 482109.'])(
    'submits "%s" without a tap',
    async (text) => {
      const { server, services } = renderVerifyCode();

      fireEvent.changeText(getCodeInput(), text);

      await waitFor(async () => expect(await services.tokenStorage.getToken()).toBe(buildToken()));
      expect(server.getRequests(VERIFY_ROUTE)).toMatchObject([{ body: { email, code: '482109' } }]);
    },
  );

  it('asks for the missing digits', () => {
    renderVerifyCode();

    fireEvent.changeText(getCodeInput(), '482');
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits');
  });

  it('clears a wrong code', async () => {
    renderVerifyCode({ [VERIFY_ROUTE]: createErrorResponse(422, 'invalid_code') });

    fireEvent.changeText(getCodeInput(), '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
    expect(getCodeInput()).toHaveDisplayValue('');
  });

  it('keeps the code when the connection fails', async () => {
    renderVerifyCode({ [VERIFY_ROUTE]: failConnection });

    fireEvent.changeText(getCodeInput(), '482109');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't connect/);
    expect(getCodeInput()).toHaveDisplayValue('482109');
  });

  it('offers a new code every 30 seconds', async () => {
    jest.useFakeTimers();
    const { server } = renderVerifyCode({ 'POST /auth/code/request': null });
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    act(() => jest.advanceTimersByTime(30_000));
    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText(/You can ask for a new code in/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/code/request')).toMatchObject([{ body: { email } }]);
  });
});
