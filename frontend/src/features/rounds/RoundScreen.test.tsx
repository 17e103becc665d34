import { screen } from '@testing-library/react-native';

import {
  buildCommittee,
  buildContribution,
  buildMembership,
  buildPayment,
  buildRoundDetail,
  failConnection,
  fillField,
  pressButton,
  renderScreen,
} from '../../testing';
import {
  buildConfirmedContribution,
  buildReviewableContribution,
} from '../../testing/reviewBuilders';
import { RoundScreen } from './RoundScreen';

jest.useFakeTimers();

function renderRound(round, committee = {}, locale = 'en') {
  return renderScreen('Round', RoundScreen, {
    locale,
    params: { committeeId: 'committee-1', roundId: 'round-1' },
    routes: {
      'GET /committees/{id}': buildCommittee(committee),
      'GET /rounds/{id}': buildRoundDetail(round),
    },
  });
}

const partlyPaid = buildContribution({ paidMinor: 400_000, actions: ['record_cash'] }, 3);
const contributions = [buildConfirmedContribution(1), buildReviewableContribution(2), partlyPaid];

function buildRejectedContribution(status) {
  return buildContribution({
    state: 'overdue',
    latestPayment: buildPayment({ status, rejectReason: 'Blurred' }),
  });
}

test('groups the contributions by state', async () => {
  renderRound({ contributions });

  expect(await screen.findByText('To review · 1')).toBeOnTheScreen();
  expect(screen.getByText('Not paid · 1')).toBeOnTheScreen();
  expect(screen.getByText('Confirmed · 1')).toBeOnTheScreen();
});

test.each([
  ['Own share', buildContribution({ state: 'confirmed', autoConfirmed: true })],
  ['Onboarded', buildContribution({ state: 'confirmed' })],
  ['Rs 6,000 to go', partlyPaid],
  ['“Blurred”', buildRejectedContribution('rejected')],
  ['Reversed: “Blurred”', buildRejectedContribution('reversed')],
  ['Part payment of Rs 4,000', buildReviewableContribution(2, { amountMinor: 400_000 })],
  ['Self-confirmed by Ayesha Khan', buildConfirmedContribution(1, { selfConfirmed: true })],
  ['Recorded by Ayesha Khan', buildConfirmedContribution(2, { recordedByAdmin: true })],
  ['Covered by Sana Malik', buildConfirmedContribution(2, { creditorName: 'Sana Malik' })],
])('shows a member "%s"', async (expectedText, contribution) => {
  renderRound({ contributions: [{ ...contribution, actions: [] }] }, { role: 'member' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Got cash')).toBeNull();
});

test.each([
  [/^Bilal Ahmed/, { name: 'ReviewProof', params: { contributionId: 'contribution-2' } }],
  [/^Sana Malik/, { name: 'Contribution', params: { membershipId: 'membership-3' } }],
])('opens the row %s', async (name, expectedRoute) => {
  const { getCurrentRoute } = renderRound({ contributions });

  await pressButton(name);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('opens the cash sheet from a row', async () => {
  renderRound({ contributions });

  await pressButton('Got cash from Sana Malik');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6,000');
});

test('shares a reminder with the balances and the payment instructions', async () => {
  const { services } = renderRound(
    { contributions },
    { paymentInstructions: 'JazzCash 0300 1234567' },
  );

  await pressButton('Remind');

  const [message] = services.sharing.shareText.mock.lastCall;
  expect(message).toMatch(/:\n• Sana Malik: Rs\s6,000\n\nPay to: JazzCash 0300 1234567\n/);
});

test('keeps an account number left to right in an Urdu reminder', async () => {
  const { services } = renderRound(
    { contributions },
    { paymentInstructions: '0300 1234567' },
    'ur',
  );

  await pressButton('یاد دلائیں');

  expect(services.sharing.shareText.mock.lastCall[0]).toContain('\u20660300 1234567\u2069');
});

test('shares a summary of who has paid', async () => {
  const { services } = renderRound({ contributions, collectedMinor: 1_400_000 });

  await pressButton('Share round summary');

  expect(services.sharing.shareText.mock.lastCall[0].split('\n\n')).toEqual([
    'Family Committee: round 1 of 3',
    expect.stringMatching(/^Ayesha Khan's turn.*\nRs\s14,000 of Rs\s30,000 collected$/),
    'Confirmed · 1\nAyesha Khan',
    'Waiting for review · 1\nBilal Ahmed',
    'Not paid · 1\n• Sana Malik: Rs\u00A06,000',
  ]);
});

test('renders only the first rows of 50', async () => {
  renderRound({
    contributions: Array.from({ length: 50 }, (_, index) => buildContribution({}, index + 1)),
  });

  expect((await screen.findAllByTestId('contribution-row')).length).toBeLessThan(50);
});

test('finds a member in a large round', async () => {
  const memberships = [1, 2, 3].map((slotNumber) => buildMembership({ slotNumber }));
  renderRound({ contributions }, { slotCount: 50, memberships });
  await pressButton('Search members');

  await fillField('Search members', 'sana');

  expect(screen.getByTestId('contribution-row')).toHaveTextContent(/Sana Malik/);
});

test('retries a failed load', async () => {
  const { server } = renderRound({});
  server.setRoutes({ 'GET /rounds/{id}': failConnection });
  await screen.findByText("Couldn't load this");
  server.setRoutes({ 'GET /rounds/{id}': buildRoundDetail() });

  await pressButton('Retry');

  expect(await screen.findByText('Round 1 of 3')).toBeOnTheScreen();
});
