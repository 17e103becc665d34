import { screen } from '@testing-library/react-native';

import { buildCommittee, buildRoundDetail, pressButton, renderScreen } from '../../testing';
import { PayoutSuccessScreen } from './PayoutSuccessScreen';

function renderSuccess(overrides) {
  const round = buildRoundDetail({ payoutStatus: 'paid', paidOutAt: '2027-01-08', ...overrides });
  return renderScreen('PayoutSuccess', PayoutSuccessScreen, {
    params: { committeeId: 'committee-1', roundId: round.id },
    routes: { 'GET /committees/{id}': buildCommittee(), 'GET /rounds/{id}': round },
  });
}

test('shows the recipient, the amount handed over and the next round', async () => {
  renderSuccess({ number: 2 });

  expect(await screen.findByText('Bilal Ahmed has the pot')).toBeOnTheScreen();
  expect(screen.getByText('Rs 20,000 handed over, plus their own share.')).toBeOnTheScreen();
  expect(screen.getByText("We've asked Bilal Ahmed to confirm it arrived.")).toBeOnTheScreen();
  expect(screen.getByText('Round 3 is open')).toBeOnTheScreen();
});

test("addresses the admin directly on the admin's own turn", async () => {
  renderSuccess({ number: 1 });

  expect(await screen.findByText('The pot is yours')).toBeOnTheScreen();
});

test('announces the completion after the last round', async () => {
  renderSuccess({ number: 3 });

  expect(await screen.findByText('Committee completed')).toBeOnTheScreen();
});

test('does not report an unpaid round as paid', async () => {
  renderSuccess({ payoutStatus: 'open' });

  expect(await screen.findByText('Not ready for payout')).toBeOnTheScreen();
});

test('shares the payout and the next turn', async () => {
  const { services } = renderSuccess({ number: 2 });

  await pressButton('Share with the group');

  expect(services.sharing.shareText.mock.lastCall[0]).toMatch(
    /The pot of Rs\s30,000 was paid out to Bilal Ahmed on 8\sJanuary.*\nNext: Sana Malik's turn/,
  );
});

test('returns to the committee', async () => {
  const { getCurrentRoute } = renderSuccess({ number: 2 });

  await pressButton('Done');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Committee',
    params: { committeeId: 'committee-1' },
  });
});
