import type { CommitteeDetail, Membership, Round } from '../../api';

export function getActiveMemberships({ memberships }: CommitteeDetail): Membership[] {
  return memberships.filter(({ status }) => status === 'active');
}

export function getPendingMemberships({ memberships }: CommitteeDetail): Membership[] {
  return memberships.filter(({ status }) => status === 'pending');
}

/** Returns undefined unless the committee is active. */
export function getCurrentRound({
  status,
  rounds,
  currentRound,
}: CommitteeDetail): Round | undefined {
  return status === 'active' ? rounds.find(({ number }) => number === currentRound) : undefined;
}

export function getOwnPayoutRounds(committee: CommitteeDetail): number[] {
  return getActiveMemberships(committee).flatMap(({ isOwn, payoutRound }) =>
    isOwn && payoutRound ? [payoutRound] : [],
  );
}

export function countOpenSlots(committee: CommitteeDetail): number {
  return committee.slotCount - getActiveMemberships(committee).length;
}

export function countPaidRounds({ rounds }: CommitteeDetail): number {
  return rounds.filter(({ payoutStatus }) => payoutStatus === 'paid').length;
}
