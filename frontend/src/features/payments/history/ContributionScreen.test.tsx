import { screen } from '@testing-library/react-native';

import { buildContributionDetail, buildPayment, pressButton, renderScreen } from '../../../testing';
import {
  buildConfirmedContribution,
  buildReviewableContribution,
} from '../../../testing/reviewBuilders';
import { ContributionScreen } from './ContributionScreen';

jest.useFakeTimers();

const CONTRIBUTION_ROUTE = 'GET /rounds/round-1/contributions/membership-2';

function renderContribution(initialContribution) {
  let contribution = initialContribution;
  const result = renderScreen('Contribution', ContributionScreen, {
    params: { committeeId: 'committee-1', roundId: 'round-1', membershipId: 'membership-2' },
    routes: { [CONTRIBUTION_ROUTE]: () => contribution },
  });
  const setMutationResult = (route, nextContribution) =>
    result.server.setRoutes({ [route]: () => (contribution = nextContribution) });
  return { ...result, setMutationResult };
}

test('lists every payment, newest first, with its reviewer and reason', async () => {
  const contribution = buildConfirmedContribution(2);
  const rejectedPayment = buildPayment({
    status: 'rejected',
    rejectReason: 'Blurred',
    reviewedByName: 'Sana Malik',
  });
  renderContribution({ ...contribution, payments: [rejectedPayment, ...contribution.payments] });

  const [newestCard, oldestCard] = await screen.findAllByTestId('payment-card');

  expect(newestCard).toHaveTextContent(/Confirmed by Ayesha Khan/);
  expect(oldestCard).toHaveTextContent(/Rejected by Sana Malik.*Blurred/);
});

test.each([
  ['No payments yet', {}],
  ['Paid before Baari', { state: 'confirmed', paidMinor: 1_000_000 }],
  ['Own share', { autoConfirmed: true }],
])('explains a history without payments: %s', async (expectedTitle, overrides) => {
  renderContribution(buildContributionDetail(overrides, 2));

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each([
  ['Add proof', 'SubmitProof', buildContributionDetail({ actions: ['submit'] }, 2)],
  ['Review proof', 'ReviewProof', buildReviewableContribution(2)],
])('"%s" opens %s', async (label, name, contribution) => {
  const { getCurrentRoute } = renderContribution(contribution);

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({ name, params: { contributionId: 'contribution-2' } });
});

test('opens the cash sheet with the balance', async () => {
  renderContribution(buildContributionDetail({ actions: ['record_cash'], paidMinor: 250_000 }, 2));

  await pressButton('Got cash');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7,500');
});

test('offers no correction that the payment does not list', async () => {
  renderContribution(buildConfirmedContribution(2, { creditorName: 'Sana Malik' }));

  expect(await screen.findByText('Bilal Ahmed owes Sana Malik Rs 10,000.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Reverse|settled/ })).toBeNull();
});

test('reverses a payment with a reason', async () => {
  const route = 'POST /payments/payment-2/reverse';
  const { server, setMutationResult } = renderContribution(
    buildConfirmedContribution(2, { actions: ['reverse'] }),
  );
  const latestPayment = buildPayment({
    id: 'payment-2',
    status: 'reversed',
    rejectReason: 'Wrong member',
    reversedByName: 'Ayesha Khan',
  });
  setMutationResult(route, buildContributionDetail({ state: 'rejected', latestPayment }, 2));
  await pressButton('Reverse');
  await pressButton('Wrong member');

  await pressButton('Reverse payment');

  expect(await screen.findByText('Reversed by Ayesha Khan')).toBeOnTheScreen();
  expect(server.getRequests(route)[0].body).toEqual({ reason: 'Wrong member' });
});

test('settles a cover after a confirmation', async () => {
  const cover = { creditorName: 'Ayesha Khan' };
  const { setMutationResult } = renderContribution(
    buildConfirmedContribution(2, { ...cover, actions: ['settle'] }),
  );
  setMutationResult(
    'POST /payments/payment-2/settle',
    buildConfirmedContribution(2, { ...cover, settledAt: new Date().toISOString() }),
  );
  await pressButton('Settle this cover');

  await pressButton('Mark as settled');

  expect(await screen.findByText(/^Settled on/)).toBeOnTheScreen();
});

test('shares the receipt of a confirmed payment', async () => {
  const { services } = renderContribution(
    buildConfirmedContribution(2, { paidDate: '2027-01-08', reference: '48210937' }),
  );

  await pressButton('Share receipt');

  expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Receipt: Family Committee, round 1',
    '',
    'Rs\u00A010,000 received for Bilal Ahmed on 8\u00A0Jan 2027 (Wallet).',
    'Reference: 48210937',
    'Paid in full for this round.',
    '',
    'Confirmed by Ayesha Khan',
  ]);
});
