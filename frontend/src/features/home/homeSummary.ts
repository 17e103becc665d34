import type { CommitteeStatus, CommitteeSummary, ContributionSummary } from '../../api';
import type { DisplayedContributionState } from '../../components';
import { getBalanceMinor } from '../payments/balance';

const STATUS_ORDER: CommitteeStatus[] = ['active', 'draft', 'completed', 'cancelled'];
const UNPAID_STATES_BY_URGENCY = ['overdue', 'rejected', 'due'] as const;

/** What the user has to pay in one committee, given the proofs queued on this device. */
export interface OwnPaymentStatus {
  state?: DisplayedContributionState;
  balanceMinor: number;
}

/** Running committees come first, by due date. */
export function sortCommittees(committees: CommitteeSummary[]): CommitteeSummary[] {
  return [...committees].sort(
    (first, second) =>
      STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
      (first.nextDueDate ?? '').localeCompare(second.nextDueDate ?? ''),
  );
}

/** Returns the payable contributions that have no queued proof, earliest due date first. */
export function listUnqueuedContributions(
  payable: ContributionSummary[],
  queuedIds: ReadonlySet<string>,
): ContributionSummary[] {
  return payable
    .filter(({ id }) => !queuedIds.has(id))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

/** Returns the user's earliest payout that is still to come. */
export function findNextPayout(committees: CommitteeSummary[]) {
  return committees
    .flatMap((committee) =>
      committee.status === 'active' && committee.nextPayoutDate
        ? [{ committee, date: committee.nextPayoutDate }]
        : [],
    )
    .sort((first, second) => first.date.localeCompare(second.date))[0];
}

export function getOwnPaymentStatus(
  committee: CommitteeSummary,
  payable: ContributionSummary[],
  queuedIds: ReadonlySet<string>,
): OwnPaymentStatus {
  const contributions = payable.filter(({ committeeId }) => committeeId === committee.id);
  if (contributions.length === 0)
    return { state: committee.contributionState, balanceMinor: committee.balanceMinor };

  const unqueued = listUnqueuedContributions(contributions, queuedIds);
  return {
    state:
      UNPAID_STATES_BY_URGENCY.find((state) =>
        unqueued.some((contribution) => contribution.state === state),
      ) ?? 'queued',
    balanceMinor: unqueued.reduce(
      (total, contribution) => total + getBalanceMinor(contribution),
      0,
    ),
  };
}
