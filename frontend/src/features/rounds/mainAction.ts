import type { Contribution } from '../../api';
import type { RoundWithCommittee } from './queries';
import { getCollectableContributions, getRoundStatus } from './selectors';

export type MainAction =
  | { kind: 'record_payout' | 'acknowledge' | 'remind' }
  | { kind: 'review'; proofCount: number }
  | { kind: 'submit' | 'record_cash'; contribution: Contribution };

/** Returns the caller's most urgent action in the round, if there is one. */
export function getMainAction(
  data: RoundWithCommittee,
  queuedContributionIds: ReadonlySet<string>,
): MainAction | undefined {
  const { actions, contributions } = data.round;
  if (actions.includes('record_payout')) return { kind: 'record_payout' };

  const proofCount = contributions.filter((item) => item.actions.includes('review')).length;
  if (proofCount > 0) return { kind: 'review', proofCount };

  const contribution = contributions.find(
    (item) => item.isOwn && item.actions.includes('submit') && !queuedContributionIds.has(item.id),
  );
  // An admin who holds the money has nobody to send a proof to.
  if (contribution?.actions.includes('record_cash')) return { kind: 'record_cash', contribution };
  if (contribution) return { kind: 'submit', contribution };
  if (actions.includes('acknowledge')) return { kind: 'acknowledge' };

  const canRemind =
    getRoundStatus(data) !== 'upcoming' && getCollectableContributions(data).length > 0;
  return canRemind ? { kind: 'remind' } : undefined;
}
