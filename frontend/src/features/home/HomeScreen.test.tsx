import { screen } from '@testing-library/react-native';

import type { CommitteeSummary, ContributionSummary } from '../../api';
import { addDays, getToday } from '../../i18n';
import {
  buildCommitteeSummary,
  buildContributionSummary,
  createErrorResponse,
  pressButton,
  renderWithProviders,
  setOnline,
} from '../../testing';
import { storeQueuedProof } from '../../testing/queuedProofs';
import { HomeScreen } from './HomeScreen';

function renderHome(
  committees: Partial<CommitteeSummary>[],
  payable: Partial<ContributionSummary>[] = [],
  isOnline = true,
) {
  return renderWithProviders(<HomeScreen />, {
    isOnline,
    routes: {
      'GET /committees': { items: committees.map(buildCommitteeSummary), pendingRequests: [] },
      'GET /contributions': {
        items: payable.map((overrides) => buildContributionSummary(overrides)),
      },
    },
  });
}

const laterContribution = { id: 'later', dueDate: addDays(getToday(), 9) };

describe('Home hero', () => {
  it('adds a proof for the payment that is due first', async () => {
    const { getCurrentRoute } = renderHome([{}], [laterContribution, { id: 'earlier' }]);

    await pressButton('Add proof');

    expect(getCurrentRoute()).toMatchObject({
      name: 'SubmitProof',
      params: { contributionId: 'earlier' },
    });
  });

  it('lets an admin record her own payment without a proof', async () => {
    renderHome([{}], [{ actions: ['submit', 'record_cash'] }]);

    await pressButton('Record my payment');

    expect(await screen.findByRole('button', { name: 'Record cash' })).toBeOnTheScreen();
  });

  it('skips a payment whose proof is queued', async () => {
    await storeQueuedProof();
    const { getCurrentRoute } = renderHome([{}], [{}, laterContribution], false);

    await pressButton('Add proof');

    expect(getCurrentRoute()?.params).toMatchObject({ contributionId: 'later' });
  });

  it('counts the payments after the next one', async () => {
    renderHome([{}], [{}, laterContribution]);

    expect(await screen.findByText('1 more payment to make')).toBeOnTheScreen();
  });

  it('shows the pot of the earliest turn', async () => {
    renderHome([
      { nextPayoutDate: addDays(getToday(), 60) },
      { id: 'committee-2', potMinor: 6_000_000, nextPayoutDate: addDays(getToday(), 30) },
    ]);

    expect(await screen.findByText(/^Your next turn: Rs 60,000 on/)).toBeOnTheScreen();
  });

  it('offers a retry when only the payments fail to load', async () => {
    renderWithProviders(<HomeScreen />, {
      routes: {
        'GET /committees': { items: [buildCommitteeSummary()], pendingRequests: [] },
        'GET /contributions': createErrorResponse(500, 'internal_error'),
      },
    });

    expect(
      await screen.findByRole('button', { name: /Couldn't load your payments/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/nothing to pay/)).toBeNull();
  });

  it('says when the data was last updated while offline', async () => {
    renderHome([{ status: 'draft' }]);
    await screen.findByText('Family Committee');

    setOnline(false);

    expect(screen.getByText(/^You're offline\. Last updated \d/)).toBeOnTheScreen();
  });
});

describe('Home list', () => {
  it('sums the balances of several slots', async () => {
    renderHome([{}], [{ paidMinor: 400_000 }, laterContribution]);

    expect(await screen.findByText('Rs 16,000')).toBeOnTheScreen();
  });

  it('shows arrears although the current round is confirmed', async () => {
    renderHome([{ contributionState: 'confirmed' }], [{ state: 'overdue' }]);

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it.each([
    ['queued', 'Queued'],
    ['refused', 'Proof not sent'],
  ] as const)('marks a committee with a %s proof', async (status, expectedText) => {
    await storeQueuedProof({ status });
    renderHome([{}], [{}], false);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['2 to review', { name: 'ReviewProof', params: { committeeId: 'committee-1' } }],
    ['1 wants to join', { name: 'Committee', params: { screen: 'Members' } }],
    ['Ready to pay out', { name: 'PayoutConfirm', params: { roundId: 'round-1' } }],
  ])('opens the task "%s"', async (name, expectedRoute) => {
    const { getCurrentRoute } = renderHome([
      { pendingReviewCount: 2, pendingRequestCount: 1, readyRoundId: 'round-1' },
    ]);

    await pressButton(name);

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('lists running committees before ended ones', async () => {
    renderHome([{ id: 'committee-2', name: 'Old Committee', status: 'completed' }, {}]);

    const [firstCard] = await screen.findAllByTestId('committee-card');

    expect(firstCard).toHaveTextContent(/Family Committee/);
  });

  it('renders only the first of 100 committees', async () => {
    renderHome(Array.from({ length: 100 }, (_, index) => ({ id: `committee-${index}` })));

    expect((await screen.findAllByTestId('committee-card')).length).toBeLessThan(20);
  });

  it('offers Retry instead of the empty state when loading fails', async () => {
    renderWithProviders(<HomeScreen />, {
      routes: { 'GET /committees': createErrorResponse(500, 'internal_error') },
    });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No committees yet')).toBeNull();
  });
});
