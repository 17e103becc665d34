import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildCommitteeSummary,
  buildContributionSummary,
  buildPayment,
  createErrorResponse,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../testing';
import { storeQueuedProof } from '../../testing/queuedProofs';
import { PaymentsScreen } from './PaymentsScreen';

jest.useFakeTimers();

const buildPayable = (overrides, slotNumber) =>
  buildContributionSummary({ isOwn: true, actions: ['submit'], ...overrides }, slotNumber);
const COLLECTABLE = buildContributionSummary({ actions: ['record_cash'] }, 2);
const REFUSAL = { status: 'refused', refusalCode: 'amount_exceeds_balance' };

const selectList = (name) => pressControl('radio', name);

function renderPayments(lists, { isOnline = true, ...committee } = {}) {
  const routes = {
    'GET /committees': {
      items: [buildCommitteeSummary({ role: 'admin', ...committee })],
      pendingRequests: [],
    },
    'GET /contributions': ({ query }) => ({ items: lists[query.filter] ?? [] }),
  };
  return renderWithProviders(<PaymentsScreen />, { routes, isOnline });
}

test('totals the balances of all slots, separately for each currency', async () => {
  renderPayments({
    payable: [
      buildPayable({ paidMinor: 400_000 }, 1),
      buildPayable({}, 2),
      buildPayable({ committeeId: 'committee-2', currency: 'AED', amountMinor: 50_000 }, 3),
    ],
  });

  expect(await screen.findByTestId('payment-totals')).toHaveTextContent(
    /Rs.16,000AED.5003 payments/,
  );
});

test('Add proof opens the form of that contribution', async () => {
  const { getCurrentRoute } = renderPayments({ payable: [buildPayable({}, 2)] });

  await pressButton('Add proof');

  expect(getCurrentRoute()).toMatchObject({
    name: 'SubmitProof',
    params: { contributionId: 'contribution-2' },
  });
});

test("a member sees none of the admin's lists", async () => {
  renderPayments({}, { role: 'member' });

  await screen.findByRole('heading', { name: 'Nothing to pay' });

  expect(screen.queryByRole('radio')).toBeNull();
});

test('a proof to review shows the submitted amount and opens its review', async () => {
  const latestPayment = buildPayment({ amountMinor: 400_000 });
  const reviewable = [buildContributionSummary({ state: 'submitted', latestPayment }, 2)];
  const { getCurrentRoute } = renderPayments({ reviewable });

  await selectList('To review, 1');
  await pressButton(/Rs.4,000/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ReviewProof',
    params: { contributionId: 'contribution-2' },
  });
});

test('opens on the first list that has items', async () => {
  renderPayments({ collectable: [COLLECTABLE] });

  expect(
    await screen.findByRole('radio', { name: 'To collect, 1', checked: true }),
  ).toBeOnTheScreen();
});

test("the sole admin's own payment is recorded without a proof", async () => {
  renderPayments({ payable: [buildPayable({ actions: ['submit', 'record_cash'] })] });

  await pressButton('Record my payment');

  expect(await screen.findByRole('button', { name: 'Record cash' })).toBeOnTheScreen();
});

test('a collected round leads on to its payout', async () => {
  const { getCurrentRoute } = renderPayments({}, { readyRoundId: 'round-1' });

  await pressButton(/Ready to pay out/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'PayoutConfirm',
    params: { roundId: 'round-1' },
  });
});

test('Got cash opens the cash sheet', async () => {
  renderPayments({ collectable: [COLLECTABLE] });

  await selectList('To collect, 1');
  await pressButton('Got cash from Bilal Ahmed');

  expect(await screen.findByRole('button', { name: 'Record cash' })).toBeOnTheScreen();
});

test("Remind shares only that committee's unpaid members", async () => {
  const otherCommittee = buildContributionSummary({ committeeId: 'committee-2' }, 3);
  const { services } = renderPayments({ collectable: [COLLECTABLE, otherCommittee] });

  await selectList('To collect, 2');
  await userEvent.press(screen.getAllByRole('button', { name: 'Remind' })[0]);

  const [message] = services.sharing.shareText.mock.lastCall;
  expect(message).toContain('Bilal Ahmed');
  expect(message).not.toContain('Sana Malik');
});

test('a list of 500 contributions renders only its first rows', async () => {
  renderPayments({
    payable: Array.from({ length: 500 }, (_, index) => buildPayable({}, index + 1)),
  });

  await screen.findByText('500 payments');

  expect(screen.getAllByText('Add proof').length).toBeLessThan(30);
});

test('a queued proof replaces its row and is left out of the total', async () => {
  await storeQueuedProof();
  renderPayments({ payable: [buildPayable({}, 1), buildPayable({}, 2)] }, { isOnline: false });

  await screen.findByText('Sends when you reconnect');

  expect(await screen.findByTestId('payment-totals')).toHaveTextContent(/Rs.10,0001 payment/);
  expect(screen.getAllByRole('button', { name: 'Add proof' })).toHaveLength(1);
});

test('a refused proof is still owed, and Fix opens its form', async () => {
  await storeQueuedProof(REFUSAL);
  const { getCurrentRoute } = renderPayments({ payable: [buildPayable()] });

  expect(await screen.findByTestId('payment-totals')).toHaveTextContent(/Rs.10,000/);
  await pressButton('Fix');

  expect(getCurrentRoute().name).toBe('SubmitProof');
});

test('a proof is discarded only after confirmation', async () => {
  await storeQueuedProof(REFUSAL);
  renderPayments({});

  await pressButton('Discard');
  expect(screen.getByTestId('queued-proof')).toBeOnTheScreen();
  await pressButton('Discard proof');

  await waitFor(() => expect(screen.queryByTestId('queued-proof')).toBeNull());
});

test('a failed load offers Retry and still shows the unsent proofs', async () => {
  await storeQueuedProof(REFUSAL);
  const routes = { 'GET /contributions': createErrorResponse(500, 'internal_error') };

  renderWithProviders(<PaymentsScreen />, { routes });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await screen.findByText('That is more than what is left to pay.')).toBeOnTheScreen();
});
