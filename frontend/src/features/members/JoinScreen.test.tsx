import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import {
  buildCommitteeSummary,
  buildMembership,
  createErrorResponse,
  failConnection,
  fillField,
  pressButton,
  renderScreen,
} from '../../testing';
import { JoinScreen } from './JoinScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const LINK = 'https://baari.example.com/join/K7M4QX';
const preview = {
  name: 'Eid Committee',
  currency: 'PKR',
  contributionMinor: 500_000,
  frequency: 'weekly',
  adminName: 'Sana Malik',
};
const request = buildMembership({ id: 'request-1', status: 'pending' });

function renderJoin({ code, routes } = {}) {
  return renderScreen('Join', JoinScreen, {
    params: { code },
    routes: {
      'GET /invites/K7M4QX': preview,
      'POST /memberships/join': request,
      'GET /committees': { items: [], pendingRequests: [{ ...preview, id: request.id }] },
      ...routes,
    },
  });
}

it('previews the name, amount, frequency and admin of a typed code', async () => {
  renderJoin();

  await fillField('Invite code', 'k7m 4qx');

  expect(await screen.findByText('Eid Committee')).toBeOnTheScreen();
  expect(screen.getByText('Rs 5,000')).toBeOnTheScreen();
  expect(screen.getByText(/Weekly/)).toBeOnTheScreen();
  expect(screen.getByText('Sana Malik')).toBeOnTheScreen();
});

it('reduces a pasted message to its code', async () => {
  getStringAsync.mockResolvedValue(`Salaam! Join us\n${LINK}`);
  renderJoin();

  await pressButton('Paste');

  await screen.findByText('Eid Committee');
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M 4QX');
});

it.each([
  ['K7M4', /A code has six letters and digits/],
  [`${LINK}\nhttps://baari.example.com/join/R2D3TW`, /several codes/],
])('explains why %j is not looked up', async (text, expectedError) => {
  const { server } = renderJoin();

  await fillField('Invite code', text);
  await pressButton('Find committee');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(server.getRequests('GET /invites/{code}')).toEqual([]);
});

it.each([
  [404, 'code_not_found', 'Code not found'],
  [422, 'already_member', /already a member/],
  [422, 'not_accepting_members', 'This committee is not taking members'],
])('shows %d %s under the field', async (status, errorCode, expectedError) => {
  renderJoin({
    code: 'K7M4QX',
    routes: { 'GET /invites/K7M4QX': createErrorResponse(status, errorCode) },
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

it('retries a lookup that failed to connect', async () => {
  const lookUp = jest.fn(() => preview).mockImplementationOnce(failConnection);
  renderJoin({ code: 'K7M4QX', routes: { 'GET /invites/K7M4QX': lookUp } });

  await pressButton('Retry');

  expect(await screen.findByText('Eid Committee')).toBeOnTheScreen();
});

describe('a sent request', () => {
  it('waits for approval', async () => {
    const { server } = renderJoin({ code: 'k7m4qx' });

    await pressButton('Join');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
    expect(server.getRequests('POST /memberships/join')[0].body).toEqual({ code: 'K7M4QX' });
  });

  it.each([
    ["You're in", [buildCommitteeSummary()]],
    ['Request declined', []],
  ])('shows the answer "%s"', async (expectedTitle, items) => {
    renderJoin({ code: 'K7M4QX', routes: { 'GET /committees': { items, pendingRequests: [] } } });

    await pressButton('Join');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('can be withdrawn', async () => {
    const { getCurrentRoute } = renderJoin({
      code: 'K7M4QX',
      routes: { 'DELETE /memberships/request-1': null },
    });

    await pressButton('Join');
    await pressButton('Withdraw request');

    await screen.findByText('Request withdrawn');
    expect(getCurrentRoute().name).toBe('Tabs');
  });
});

describe('the scanner', () => {
  it.each([
    [LINK, 'Eid Committee'],
    ['https://example.com/menu', "That QR code isn't a Baari invite."],
  ])('answers %s with "%s"', async (text, expectedText) => {
    renderJoin();

    await pressButton('Scan QR code');
    fireEvent(await screen.findByTestId('qr-scanner'), 'scan', text);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('links to Settings when the camera is denied', async () => {
    const { services } = renderJoin();
    services.qrScanner.requestPermission.mockResolvedValue('denied');

    await pressButton('Scan QR code');
    await pressButton('Open Settings');

    expect(services.systemSettings.openSettings).toHaveBeenCalled();
  });
});
