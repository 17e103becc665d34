import { screen } from '@testing-library/react-native';

import {
  buildCommittee,
  buildMembership,
  buildRoundDetail,
  pressButton,
  renderScreen,
} from '../../testing';
import { RoundScreen } from './RoundScreen';

jest.useFakeTimers();

function renderPaidRound(overrides, committee = buildCommittee()) {
  let round = buildRoundDetail({ payoutStatus: 'paid', paidOutAt: '2027-01-08', ...overrides });
  return renderScreen('Round', RoundScreen, {
    params: { committeeId: committee.id, roundId: round.id },
    routes: {
      'GET /committees/{id}': committee,
      'GET /rounds/{id}': () => round,
      'POST /rounds/{id}/acknowledgement': ({ body }) => {
        round = {
          ...round,
          acknowledgement: body.received ? 'received' : 'not_received',
          acknowledgedByName: 'Ayesha Khan',
          actions: [],
        };
        return round;
      },
    },
  });
}

test('shows the payout and opens its image', async () => {
  const { getCurrentRoute } = renderPaidRound({ payoutProofId: 'proof-9' });
  await screen.findByText('Rs 20,000 handed over');

  await pressButton('View the payout photo');

  expect(getCurrentRoute()).toMatchObject({ name: 'ProofViewer', params: { proofId: 'proof-9' } });
});

test.each([
  ['Received', 'Yes, I received it'],
  ['Not received', "It hasn't arrived"],
])('records the answer "%s" and shows who gave it', async (answer, confirmLabel) => {
  renderPaidRound({ actions: ['acknowledge'] });
  await pressButton(answer);

  await pressButton(confirmLabel);

  expect(await screen.findByText('Answered by Ayesha Khan')).toBeOnTheScreen();
  expect(screen.getByText(answer)).toBeOnTheScreen();
});

test('offers only "Received" after "Not received"', async () => {
  renderPaidRound({ actions: ['acknowledge'], acknowledgement: 'not_received' });

  expect(await screen.findByRole('button', { name: 'Received' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Not received' })).toBeNull();
});

function buildNameOnlyRecipientCommittee(payerMembershipId) {
  const recipient = buildMembership({ slotNumber: 3, userId: undefined, payerMembershipId });
  return buildCommittee({ memberships: [buildMembership({ slotNumber: 2 }), recipient] });
}

test("awaits the answer of a name-only recipient's payer", async () => {
  renderPaidRound({ number: 3 }, buildNameOnlyRecipientCommittee('membership-2'));

  expect(await screen.findByText('Waiting for Bilal Ahmed')).toBeOnTheScreen();
});

test('awaits no answer when nobody can give one', async () => {
  renderPaidRound({ number: 3 }, buildNameOnlyRecipientCommittee(undefined));

  await screen.findByText('Rs 20,000 handed over');
  expect(screen.queryByText('No answer yet')).toBeNull();
});
