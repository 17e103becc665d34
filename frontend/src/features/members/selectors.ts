import type { CommitteeDetail, Membership } from '../../api';
import { isSameName } from '../committees/isSameName';
import { getActiveMemberships } from '../committees/selectors';

export function findMembership(
  { memberships }: CommitteeDetail,
  membershipId: string | undefined,
): Membership | undefined {
  return memberships.find(({ id }) => id === membershipId);
}

export function getPayoutOrder(committee: CommitteeDetail): Membership[] {
  return getActiveMemberships(committee).sort(
    (first, second) => (first.payoutRound ?? 0) - (second.payoutRound ?? 0),
  );
}

/** Returns the other slots that are listed under the name of `slot` and that nobody pays for. */
export function getSameNameSlots(committee: CommitteeDetail, slot: Membership): Membership[] {
  return getPayoutOrder(committee).filter(
    ({ id, displayName, payerMembershipId, actions }) =>
      id !== slot.id &&
      !payerMembershipId &&
      actions.includes('set_payer') &&
      isSameName(displayName, slot.displayName),
  );
}

export type MemberStatus = 'admin' | 'currentTurn' | 'nameOnly' | 'paidOut' | 'active';

/** Returns every status that applies to `membership`, most notable first. */
export function getMemberStatuses(
  committee: CommitteeDetail,
  membership: Membership,
): [MemberStatus, ...MemberStatus[]] {
  const round = committee.rounds.find(({ number }) => number === membership.payoutRound);
  const statuses: MemberStatus[] = [];
  if (membership.role === 'admin') statuses.push('admin');
  if (committee.status === 'active' && round?.number === committee.currentRound)
    statuses.push('currentTurn');
  if (!membership.userId) statuses.push('nameOnly');
  if (round?.payoutStatus === 'paid') statuses.push('paidOut');
  const [firstStatus = 'active', ...otherStatuses] = statuses;
  return [firstStatus, ...otherStatuses];
}
