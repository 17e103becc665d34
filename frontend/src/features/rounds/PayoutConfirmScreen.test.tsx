import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getToday } from '../../i18n';
import {
  buildCommittee,
  buildRoundDetail,
  createErrorResponse,
  failConnection,
  pressButton,
  renderScreen,
  setOnline,
} from '../../testing';
import { PayoutConfirmScreen } from './PayoutConfirmScreen';

const PAYOUT_ROUTE = 'POST /rounds/{id}/payout';
const ACKNOWLEDGEMENT_ROUTE = 'POST /rounds/{id}/acknowledgement';
const paidRound = buildRoundDetail({ payoutStatus: 'paid' });

function renderPayout(overrides = {}) {
  const round = buildRoundDetail({
    payoutStatus: 'ready',
    actions: ['record_payout'],
    ...overrides,
  });
  return renderScreen('PayoutConfirm', PayoutConfirmScreen, {
    params: { committeeId: 'committee-1', roundId: round.id },
    routes: {
      'GET /committees/{id}': buildCommittee(),
      'GET /rounds/{id}': round,
      [PAYOUT_ROUTE]: paidRound,
      [ACKNOWLEDGEMENT_ROUTE]: paidRound,
    },
  });
}

async function pickEarlierDate() {
  await pressButton('Handed over on: Today');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2020, 2, 1));
}

test("deducts the recipient's own share from the pot", async () => {
  renderPayout();

  expect(await screen.findByText('Rs 30,000')).toBeOnTheScreen();
  expect(screen.getByText('Rs 10,000')).toBeOnTheScreen();
  expect(screen.getAllByText('Rs 20,000')).toHaveLength(2);
});

test('shows no deduction when the recipient pays like the others', async () => {
  renderPayout({ handoverMinor: 3_000_000 });

  await screen.findByText('Rs 30,000');
  expect(screen.queryByText(/own share/i)).toBeNull();
});

test.each([
  [1, /round 2 will open/],
  [3, /the committee will be completed/],
])('names the consequence of paying out round %i', async (number, expectedText) => {
  renderPayout({ number });

  await pressButton('Confirm payout');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('sends one request on a double tap', async () => {
  const { server, getCurrentRoute } = renderPayout();
  await pressButton('Confirm payout');
  const button = screen.getByRole('button', { name: 'Record payout' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitFor(() => expect(getCurrentRoute().name).toBe('PayoutSuccess'));
  expect(server.getRequests(PAYOUT_ROUTE).map(({ body }) => body)).toEqual([
    { paidOutAt: getToday() },
  ]);
});

test.each([
  ["the admin's own payout", 1, [{ received: true }]],
  ["no other member's payout", 2, []],
])('acknowledges %s', async (_description, number, expectedBodies) => {
  const { server, getCurrentRoute } = renderPayout({ number });
  await pressButton('Confirm payout');

  await pressButton('Record payout');

  await waitFor(() => expect(getCurrentRoute().name).toBe('PayoutSuccess'));
  await waitFor(() =>
    expect(server.getRequests(ACKNOWLEDGEMENT_ROUTE).map(({ body }) => body)).toEqual(
      expectedBodies,
    ),
  );
});

test('keeps the chosen date for a retry', async () => {
  const { server, getCurrentRoute } = renderPayout();
  server.setRoutes({ [PAYOUT_ROUTE]: failConnection });
  await pickEarlierDate();
  await pressButton('Confirm payout');
  await pressButton('Record payout');
  await screen.findByText(/Couldn't connect/);
  server.setRoutes({ [PAYOUT_ROUTE]: paidRound });

  await pressButton('Record payout');

  await waitFor(() => expect(getCurrentRoute().name).toBe('PayoutSuccess'));
  expect(server.getRequests(PAYOUT_ROUTE)[1].body).toEqual({ paidOutAt: '2020-03-01' });
});

test('asks before a changed form is left', async () => {
  renderPayout();
  await pickEarlierDate();

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('reloads the round after a 409', async () => {
  const { server } = renderPayout();
  await pressButton('Confirm payout');
  server.setRoutes({
    [PAYOUT_ROUTE]: createErrorResponse(409, 'already_handled'),
    'GET /rounds/{id}': paidRound,
  });

  await pressButton('Record payout');

  expect(await screen.findByText('Already handled')).toBeOnTheScreen();
  expect(await screen.findByText('Already paid out')).toBeOnTheScreen();
});

test('offers no payout for a round that is not ready', async () => {
  renderPayout({ payoutStatus: 'open', actions: [] });

  expect(await screen.findByText('Not ready for payout')).toBeOnTheScreen();
});

test('needs a connection', async () => {
  renderPayout();
  await screen.findByRole('button', { name: 'Confirm payout' });

  setOnline(false);

  expect(screen.getByText('Connect to review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm payout' })).toBeNull();
});
