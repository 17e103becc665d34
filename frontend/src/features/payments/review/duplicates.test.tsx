import { screen } from '@testing-library/react-native';

import { buildPayment, failConnection, pressButton, renderScreen } from '../../../testing';
import { buildReviewableContribution } from '../../../testing/reviewBuilders';
import { CompareProofsScreen } from './CompareProofsScreen';
import { ReviewProofScreen } from './ReviewProofScreen';

jest.useFakeTimers();

const contribution = buildReviewableContribution(2, { duplicateOfPaymentId: 'payment-1' });
const duplicate = {
  payment: buildPayment({ status: 'confirmed' }),
  memberName: 'Sana Malik',
  roundNumber: 3,
  sameImage: true,
};
const params = {
  committeeId: 'committee-1',
  contributionId: contribution.id,
  paymentId: 'payment-2',
};

function renderReview(detail) {
  return renderScreen('ReviewProof', ReviewProofScreen, {
    routes: { 'GET /contributions': { items: [contribution] }, 'GET /contributions/{id}': detail },
  });
}

test.each([
  ['This photo was also used for Sana Malik in round 3.', {}],
  ['This reference was also used in round 3.', { memberName: 'Bilal Ahmed', sameImage: false }],
])('warns: %s', async (expectedText, overrides) => {
  renderReview({ ...contribution, duplicate: { ...duplicate, ...overrides } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('warns also when the other payment fails to load', async () => {
  renderReview(failConnection);

  expect(await screen.findByText(/also used for another payment/)).toBeOnTheScreen();
});

test('opens the comparison from the warning', async () => {
  const { getCurrentRoute } = renderReview({ ...contribution, duplicate });

  await pressButton('Compare');

  expect(getCurrentRoute()).toMatchObject({ name: 'CompareProofs', params });
});

test('compares both proofs and names their total', async () => {
  renderScreen('CompareProofs', CompareProofsScreen, {
    params,
    routes: { 'GET /contributions/{id}': { ...contribution, duplicate } },
  });

  expect(await screen.findByText(/Check that Rs 20,000 reached you/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: "View Bilal Ahmed's proof" })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: "View Sana Malik's proof" })).toBeOnTheScreen();
});

test('does not compare a payment that a newer one has replaced', async () => {
  renderScreen('CompareProofs', CompareProofsScreen, {
    params: { ...params, paymentId: 'payment-0' },
    routes: { 'GET /contributions/{id}': { ...contribution, duplicate } },
  });

  expect(await screen.findByText('Nothing to compare')).toBeOnTheScreen();
});
