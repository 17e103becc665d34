import type { QueryClient, QueryKey } from '@tanstack/react-query';

import {
  getCommitteeKey,
  getSummaryKey,
  type CommitteeList,
  type CommitteeSummary,
  type ContributionDetail,
  type ContributionFilter,
  type ContributionList,
  type ContributionSummary,
  type RoundDetail,
  type UpcomingReminder,
  type UpcomingReminderList,
} from '../../api';
import { getRoundKey } from '../rounds/queries';
import { getBalanceMinor, isUnpaid } from './balance';
import { getContributionKey, getContributionsKey, getRoundContributionKey } from './queries';

/** Changes the data of the queries under `keyPrefix`, and keeps the times of their fetches. */
function patchQueries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  update: (data: Data) => Data,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const options = { updatedAt: state.dataUpdatedAt };
    queryClient.setQueryData<Data>(queryKey, (data) => data && update(data), options);
  }
}

function updateRound(round: RoundDetail, contribution: ContributionDetail): RoundDetail {
  const contributions = round.contributions.map((item) =>
    item.id === contribution.id ? contribution : item,
  );
  const collectedMinor = contributions.reduce((total, item) => total + item.paidMinor, 0);
  return { ...round, contributions, collectedMinor };
}

function updateSummary(
  summary: CommitteeSummary,
  contribution: ContributionDetail,
  payable: ContributionSummary[],
): CommitteeSummary {
  if (summary.id !== contribution.committeeId || !contribution.isOwn) return summary;
  const unpaid = payable.filter(({ committeeId }) => committeeId === summary.id);
  const { state } = unpaid.find(({ roundId }) => roundId === contribution.roundId) ?? contribution;
  const isCurrentRound = contribution.roundNumber === summary.currentRound;
  return {
    ...summary,
    balanceMinor: unpaid.reduce((total, item) => total + getBalanceMinor(item), 0),
    contributionState: isCurrentRound ? state : summary.contributionState,
  };
}

function excludeContribution(reminder: UpcomingReminder, id: string): UpcomingReminder[] {
  const contributionIds = reminder.payload.contributionIds?.filter((other) => other !== id);
  if (contributionIds?.length === 0) return [];
  return [{ ...reminder, payload: { ...reminder.payload, contributionIds } }];
}

/**
 * Writes a response into every query that shows the contribution. A refetch is not enough: it
 * takes a round trip, and the connection may drop before it. Invalidate the committee afterwards.
 */
export async function cacheContribution(
  queryClient: QueryClient,
  contribution: ContributionDetail,
) {
  const { id, committeeId, roundId, membershipId } = contribution;

  function patchList(filter: ContributionFilter, isListed: boolean) {
    patchQueries<ContributionList>(queryClient, getContributionsKey(filter), ({ items }) => ({
      items: items
        .filter((item) => item.id !== id || isListed)
        .map((item) => (item.id === id ? contribution : item)),
    }));
  }

  // The response to a request that began earlier would undo the changes below.
  await queryClient.cancelQueries({ queryKey: getSummaryKey() });
  await queryClient.cancelQueries({ queryKey: getCommitteeKey(committeeId) });

  queryClient.setQueryData(getContributionKey(committeeId, id), contribution);
  queryClient.setQueryData(
    getRoundContributionKey(committeeId, roundId, membershipId),
    contribution,
  );
  patchQueries<RoundDetail>(queryClient, getRoundKey(committeeId, roundId), (round) =>
    updateRound(round, contribution),
  );
  patchList('payable', isUnpaid(contribution));
  patchList('collectable', isUnpaid(contribution));
  patchList('reviewable', contribution.actions.includes('review'));

  const payable = queryClient.getQueryData<ContributionList>(getContributionsKey('payable'));
  patchQueries<CommitteeList>(queryClient, getSummaryKey('committees'), (list) => ({
    ...list,
    items: list.items.map((summary) => updateSummary(summary, contribution, payable?.items ?? [])),
  }));

  if (isUnpaid(contribution)) return;
  patchQueries<UpcomingReminderList>(queryClient, getSummaryKey('reminders'), ({ items }) => ({
    items: items.flatMap((reminder) => excludeContribution(reminder, id)),
  }));
}
