import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCommittee,
  buildDraftCommittee,
  buildRound,
  createErrorResponse,
  renderWithProviders,
  pressButton,
} from '../../testing';
import { RoundsTab } from './RoundsTab';

function renderTab(committee, routes = {}) {
  return renderWithProviders(<RoundsTab committeeId="committee-1" />, {
    routes: { 'GET /committees/{id}': committee, ...routes },
  });
}

async function confirmCancellation(server, response, nextCommittee = response) {
  await pressButton('Terms and options');
  await pressButton('Cancel committee');
  server.setRoutes({
    'POST /committees/{id}/cancel': response,
    'GET /committees/{id}': nextCommittee,
  });
  await pressButton('Cancel committee');
}

describe('an active committee', () => {
  const committee = buildCommittee({
    currentRound: 2,
    rounds: [
      buildRound({ number: 1, payoutStatus: 'paid', onboarded: true }),
      buildRound({
        number: 2,
        confirmedCount: 1,
        collectedMinor: 1_000_000,
        pendingReviewCount: 2,
      }),
      buildRound({ number: 3 }),
    ],
  });

  test("shows the pot and the current round's progress", async () => {
    renderTab(committee);

    expect(await screen.findByText('Rs 30,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Round 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Rs 20,000 to go')).toBeOnTheScreen();
    expect(screen.getByText('2 to review')).toBeOnTheScreen();
  });

  test('lists the current round, those to come, then those paid', async () => {
    renderTab(committee);

    const [current, upcoming, paid] = await screen.findAllByText(/^Round \d ·/);

    expect(current).toHaveTextContent('Round 2 · now');
    expect(upcoming).toHaveTextContent(/^Round 3/);
    expect(paid).toHaveTextContent(/^Round 1 .* onboarded$/);
  });

  test('opens the current round', async () => {
    const { getCurrentRoute } = renderTab(committee);

    fireEvent.press(await screen.findByText("Bilal Ahmed's turn"));

    expect(getCurrentRoute()).toMatchObject({ name: 'Round', params: { roundId: 'round-2' } });
  });

  test("hides the admin's controls from a member", async () => {
    renderTab({ ...committee, role: 'member', actions: [] });

    await screen.findByRole('button', { name: 'My statement' });
    expect(screen.queryByRole('button', { name: /^(Edit|Invite)$/ })).toBeNull();
    await pressButton('Terms and options');
    expect(screen.queryByRole('button', { name: 'Cancel committee' })).toBeNull();
  });

  test('renders only the first rows of 50 rounds', async () => {
    const rounds = Array.from({ length: 50 }, (_, index) => buildRound({ number: index + 1 }));
    renderTab(buildCommittee({ slotCount: 50, rounds }));

    await screen.findByText('Member 5');

    expect(screen.queryByText('Member 50')).toBeNull();
  });

  test('is read-only after cancellation', async () => {
    const { server } = renderTab(committee);

    await confirmCancellation(server, { ...committee, status: 'cancelled', actions: [] });

    expect(await screen.findByText('This committee was cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('explains a refused cancellation', async () => {
    const { server } = renderTab(committee);

    await confirmCancellation(server, createErrorResponse(422, 'reviews_pending'), committee);

    expect(await screen.findByText('Review the proofs that are waiting first.')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('does not start with free slots', async () => {
    renderTab(buildDraftCommittee({ slotCount: 5 }));

    await pressButton('Start committee');

    expect(screen.getByText('Fill all 5 slots')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start now' })).toBeNull();
  });

  test('starts after confirmation', async () => {
    const { server } = renderTab(buildDraftCommittee(), {
      'POST /committees/{id}/start': buildCommittee(),
    });
    await pressButton('Start committee');
    server.setRoutes({ 'GET /committees/{id}': buildCommittee() });

    await pressButton('Start now');

    expect(await screen.findByText('Round 1 · now')).toBeOnTheScreen();
  });

  test('shows a member their provisional turn', async () => {
    renderTab(buildDraftCommittee({ role: 'member', actions: [] }));

    expect(await screen.findByText(/For now your turn is round 1/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start committee' })).toBeNull();
  });
});

test('a completed committee shows the total saved', async () => {
  renderTab(buildCommittee({ status: 'completed', actions: [] }));

  expect(await screen.findByText('Together you saved Rs 90,000 over 3 rounds.')).toBeOnTheScreen();
});

test('leads the recipient to the payout that has no acknowledgement', async () => {
  const payout = { payoutStatus: 'paid', actions: ['acknowledge'] };
  const rounds = [
    buildRound({ ...payout, number: 1, acknowledgement: 'not_received' }),
    buildRound({ ...payout, number: 2, onboarded: true }),
    buildRound({ ...payout, number: 3 }),
  ];
  const { getCurrentRoute } = renderTab(
    buildCommittee({ status: 'completed', role: 'member', rounds }),
  );

  await pressButton(/Did your pot arrive/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Round', params: { roundId: 'round-3' } });
});

test('a failed load can be retried', async () => {
  const { server } = renderTab(createErrorResponse(500, 'internal_error'));
  await screen.findByRole('button', { name: 'Retry' });
  server.setRoutes({ 'GET /committees/{id}': buildCommittee() });

  await pressButton('Retry');

  expect(await screen.findByText('Family Committee')).toBeOnTheScreen();
});
