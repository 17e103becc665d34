import type { Contribution, ContributionSummary, Membership, Round, RoundDetail } from '../../api';
import { isCollectable, isUnpaid } from '../payments/balance';
import type { RoundWithCommittee } from './queries';

export type RoundStatus = 'collecting' | 'upcoming' | 'ready' | 'paid' | 'cancelled';

export function getRoundStatus({ round, committee }: RoundWithCommittee): RoundStatus {
  if (round.payoutStatus === 'paid') return 'paid';
  if (committee.status === 'cancelled') return 'cancelled';
  if (round.number > committee.currentRound) return 'upcoming';
  return round.payoutStatus === 'ready' ? 'ready' : 'collecting';
}

export function getNextRound({ round, committee }: RoundWithCommittee): Round | undefined {
  return committee.rounds.find(({ number }) => number === round.number + 1);
}

/** Returns the recipient's auto-confirmed share, for which no money moves. */
export function getOwnShareMinor({ round, committee }: RoundWithCommittee): number {
  return committee.potMinor - round.handoverMinor;
}

/** Returns the app member who answers for the payout: the recipient, or the slot's payer. */
export function getAcknowledger({ round, committee }: RoundWithCommittee): Membership | undefined {
  const findMembership = (id?: string) => committee.memberships.find((item) => item.id === id);
  const recipient = findMembership(round.recipientMembershipId);
  return recipient?.userId ? recipient : findMembership(recipient?.payerMembershipId);
}

/** True if the caller holds the recipient's slot, and does not merely pay for it. */
export function isOwnPayout(data: RoundWithCommittee): boolean {
  const acknowledger = getAcknowledger(data);
  return acknowledger?.id === data.round.recipientMembershipId && acknowledger.isOwn;
}

const SECTION_KEYS = ['submitted', 'unpaid', 'confirmed'] as const;

export interface ContributionSection {
  key: (typeof SECTION_KEYS)[number];
  data: Contribution[];
}

function getSectionKey(contribution: Contribution): string {
  return isUnpaid(contribution) ? 'unpaid' : contribution.state;
}

/** Groups the contributions by state, with the caller's own slots first in each section. */
export function getContributionSections(contributions: Contribution[]): ContributionSection[] {
  const ordered = [
    ...contributions.filter(({ isOwn }) => isOwn),
    ...contributions.filter(({ isOwn }) => !isOwn),
  ];
  return SECTION_KEYS.map((key) => ({
    key,
    data: ordered.filter((item) => getSectionKey(item) === key),
  })).filter(({ data }) => data.length > 0);
}

/** Returns the contributions for which a member has still to pay. */
export function getOwedContributions({ contributions }: RoundDetail): Contribution[] {
  return contributions.filter((item) => isUnpaid(item) && !item.autoConfirmed);
}

export function getCollectableContributions(data: RoundWithCommittee): ContributionSummary[] {
  return data.round.contributions
    .filter(isCollectable)
    .map((contribution) => toContributionSummary(contribution, data));
}

export function toContributionSummary(
  contribution: Contribution,
  { round, committee }: RoundWithCommittee,
): ContributionSummary {
  return {
    ...contribution,
    committeeId: committee.id,
    committeeName: committee.name,
    currency: committee.currency,
    paymentInstructions: committee.paymentInstructions,
    roundNumber: round.number,
    dueDate: round.dueDate,
  };
}
