import { buildCommittee, buildContribution, buildRoundDetail } from '../../testing/builders';
import { buildReviewableContribution } from '../../testing/reviewBuilders';
import { getMainAction } from './mainAction';

const payable = buildContribution({ actions: ['submit'] }, 1);
const recordable = buildContribution({ actions: ['submit', 'record_cash'] }, 1);
const reviewable = buildReviewableContribution(2);
const collectable = buildContribution({ actions: ['submit', 'record_cash'] }, 3);

function getActionKind(round, queuedContributionIds = []) {
  const data = { committee: buildCommittee(), round: buildRoundDetail(round) };
  return getMainAction(data, new Set(queuedContributionIds))?.kind;
}

test.each([
  ['a ready round', 'record_payout', { actions: ['record_payout'] }],
  ['submitted proofs', 'review', { contributions: [payable, reviewable, collectable] }],
  ["the caller's unpaid slot", 'submit', { contributions: [payable, collectable] }],
  ["the sole admin's unpaid slot", 'record_cash', { contributions: [recordable, collectable] }],
  ["others' unpaid slots", 'remind', { contributions: [collectable] }],
  ["the caller's payout", 'acknowledge', { actions: ['acknowledge'] }],
  ["others' slots in a later round", undefined, { number: 2, contributions: [collectable] }],
  ['a round without actions', undefined, {}],
])('the main action for %s is %s', (_description, expectedKind, round) => {
  expect(getActionKind(round)).toBe(expectedKind);
});

test('does not ask again for a proof that is queued', () => {
  expect(getActionKind({ contributions: [payable] }, [payable.id])).toBeUndefined();
});
