import { screen } from '@testing-library/react-native';

import { buildCommittee, pressButton, renderScreen } from '../../testing';
import { buildDebt, buildLedger } from '../../testing/ledgerBuilders';
import { StatementScreen } from './StatementScreen';

function renderStatement(membershipId, committee) {
  return renderScreen('Statement', StatementScreen, {
    params: { committeeId: 'committee-1', membershipId },
    routes: {
      'GET /committees/{id}': buildCommittee({ currentRound: 2, ...committee }),
      'GET /committees/{id}/ledger': buildLedger({ debts: [buildDebt()] }),
    },
  });
}

it('shows what a member paid, received and has still to pay', async () => {
  renderStatement('membership-1');

  expect(await screen.findByTestId('total-paid')).toHaveTextContent(/Rs 10,000/);
  expect(screen.getByTestId('total-received')).toHaveTextContent(/Rs 30,000/);
  expect(screen.getByTestId('total-remaining')).toHaveTextContent(/Rs 20,000/);
});

it('shows the balance to pay back after a cancellation', async () => {
  renderStatement('membership-1', { status: 'cancelled' });

  expect(await screen.findByTestId('total-toPayBack')).toHaveTextContent(/Rs 20,000/);
  expect(screen.queryByText('Still to pay')).toBeNull();
});

it('leaves out covers between other members', async () => {
  renderStatement('membership-2');

  await screen.findByText('Round by round');

  expect(screen.queryByText(/owes/)).toBeNull();
});

it('opens the contribution of a partly paid round', async () => {
  const { getCurrentRoute } = renderStatement('membership-3');

  await pressButton(/Rs 4,000.05 of Rs 10,000/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Contribution',
    params: { roundId: 'round-2', membershipId: 'membership-3' },
  });
});

it('shares the totals, open rounds and covers as text', async () => {
  const { services } = renderStatement('membership-3');

  await pressButton('Share statement');

  const [message] = services.sharing.shareText.mock.lastCall;
  expect(message.replaceAll('\u00A0', ' ').split('\n')).toEqual(
    expect.arrayContaining([
      'Family Committee: statement of Sana Malik',
      'Paid: Rs 14,000.05',
      'Received: Rs 0',
      'Still to pay: Rs 15,999.95',
      'Round 2 (Part paid): balance Rs 5,999.95',
      'Sana Malik owes Ayesha Khan Rs 10,000 for round 1',
    ]),
  );
});
