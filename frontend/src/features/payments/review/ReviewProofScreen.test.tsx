import { act, screen, waitFor } from '@testing-library/react-native';

import { MOUNT_TAP_LOCK_MS } from '../../../components/buttons/useMountTapLock';
import {
  createErrorResponse,
  failConnection,
  fillField,
  pressButton,
  pressEnabledButton,
  renderScreen,
  setOnline,
} from '../../../testing';
import {
  buildConfirmedContribution,
  buildReviewableContribution,
} from '../../../testing/reviewBuilders';
import { ReviewProofScreen } from './ReviewProofScreen';

jest.useFakeTimers();

const REVIEW_ROUTE = 'POST /contributions/{id}/review';
const bilal = buildReviewableContribution(2, { reference: '48210937' });
const sana = buildReviewableContribution(3, { amountMinor: 400_000 });

function renderQueue(items, params = {}, routes = {}) {
  return renderScreen('ReviewProof', ReviewProofScreen, {
    params,
    routes: {
      'GET /contributions': { items },
      [REVIEW_ROUTE]: buildConfirmedContribution(2),
      ...routes,
    },
  });
}

test('shows the amount, the reference and the position in the queue', async () => {
  renderQueue([bilal, sana]);

  expect(await screen.findByText('Full amount')).toBeOnTheScreen();
  expect(screen.getByText('48210937')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('starts at the requested proof, and shows what a part payment leaves', async () => {
  renderQueue([bilal, sana], { contributionId: sana.id });

  expect(await screen.findByText('Part payment')).toBeOnTheScreen();
  expect(screen.getByText('Rs 6,000')).toBeOnTheScreen();
});

test('leaves out the proofs of other rounds', async () => {
  renderQueue([bilal], { committeeId: 'committee-1', roundId: 'round-2' });

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('says so when the requested proof has already been reviewed', async () => {
  renderQueue([sana], { contributionId: bilal.id });

  expect(await screen.findByText(/This is another one/)).toBeOnTheScreen();
});

test('confirms the displayed payment, and closes after the last one', async () => {
  const { server, getCurrentRoute } = renderQueue([bilal]);

  await pressEnabledButton('Confirm');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(server.getRequests(REVIEW_ROUTE)[0].body).toEqual({
    paymentId: 'payment-2',
    decision: 'confirm',
  });
});

test('advances to the next proof, which a double tap cannot decide', async () => {
  const { server } = renderQueue([bilal, sana]);
  await pressEnabledButton('Confirm');
  await screen.findByText('2 of 2');

  await pressButton('Confirm');
  await act(() => jest.advanceTimersByTimeAsync(MOUNT_TAP_LOCK_MS));

  expect(server.getRequests(REVIEW_ROUTE)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('refuses a rejection whose reason is blank', async () => {
  const { server } = renderQueue([bilal]);
  await pressEnabledButton('Reject');
  await fillField('Reason', '   ');

  await pressButton('Reject proof');

  expect(screen.getByText('Give a reason')).toBeOnTheScreen();
  expect(server.getRequests(REVIEW_ROUTE)).toEqual([]);
});

test('rejects with a suggested reason', async () => {
  const { server } = renderQueue([bilal]);
  await pressEnabledButton('Reject');
  await pressButton('Photo is not clear');

  await pressButton('Reject proof');

  await screen.findByText("Bilal Ahmed's proof is rejected");
  expect(server.getRequests(REVIEW_ROUTE)[0].body).toEqual({
    paymentId: 'payment-2',
    decision: 'reject',
    reason: 'Photo is not clear',
  });
});

test('shows "Already handled" and advances after a 409', async () => {
  renderQueue([bilal, sana], {}, { [REVIEW_ROUTE]: createErrorResponse(409, 'already_handled') });

  await pressEnabledButton('Confirm');

  expect(await screen.findByText('Already handled')).toBeOnTheScreen();
  expect(await screen.findByText('Sana Malik')).toBeOnTheScreen();
});

test('stays on the proof after a network failure', async () => {
  renderQueue([bilal, sana], {}, { [REVIEW_ROUTE]: failConnection });

  await pressEnabledButton('Confirm');

  expect(await screen.findByText(/Couldn't connect/)).toBeOnTheScreen();
  expect(screen.getByText('Bilal Ahmed')).toBeOnTheScreen();
});

test('does not replace the displayed proof when another admin reviews it', async () => {
  const { server, queryClient } = renderQueue([bilal, sana]);
  await screen.findByText('Bilal Ahmed');

  server.setRoutes({ 'GET /contributions': { items: [sana] } });
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByRole('button', { name: 'Next proof' })).toBeOnTheScreen();
  expect(screen.getByText('Bilal Ahmed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('shows "Connect to review" instead of the decisions while offline', async () => {
  renderQueue([bilal]);
  await screen.findByText('Bilal Ahmed');

  setOnline(false);

  expect(screen.getByText('Connect to review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('shows "Connect to review" when opened offline without cached proofs', async () => {
  renderScreen('ReviewProof', ReviewProofScreen, {
    isOnline: false,
    routes: { 'GET /contributions': failConnection },
  });

  expect(await screen.findByText('Connect to review')).toBeOnTheScreen();
});

test('opens the proof in the viewer', async () => {
  const { getCurrentRoute } = renderQueue([bilal]);

  await pressButton("View Bilal Ahmed's proof");

  expect(getCurrentRoute()).toMatchObject({ name: 'ProofViewer', params: { proofId: 'proof-2' } });
});
