import type { QueryClient, QueryKey } from '@tanstack/react-query';

import {
  getCommitteeKey,
  getSummaryKey,
  type CommitteeList,
  type CommitteeSummary,
  type ContributionDetail,
  type ContributionList,
  type ContributionSummary,
  type RoundDetail,
} from '../../../api';
import { getBalanceMinor } from '../balance';
import { getContributionsKey } from '../queries';

/** Updates the cached data under `queryKey`, keeping the time at which it was fetched. */
function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), {
      updatedAt: query.state.dataUpdatedAt,
    });
  }
}

function patchUnpaidList({ items }: ContributionList, sent: ContributionDetail): ContributionList {
  // A repeated upload can find its payment already rejected, or confirmed as a part payment.
  const replacement = sent.actions.includes('submit') ? [sent] : [];
  return { items: items.flatMap((item) => (item.id === sent.id ? replacement : [item])) };
}

function patchSummary(
  summary: CommitteeSummary,
  sent: ContributionDetail,
  payable: ContributionSummary[],
): CommitteeSummary {
  if (summary.id !== sent.committeeId || !sent.isOwn) return summary;
  const unpaid = payable.filter(({ committeeId }) => committeeId === summary.id);
  const { state } = unpaid.find(({ roundId }) => roundId === sent.roundId) ?? sent;
  const isCurrentRound = sent.roundNumber === summary.currentRound;
  return {
    ...summary,
    balanceMinor: unpaid.reduce((total, item) => total + getBalanceMinor(item), 0),
    contributionState: isCurrentRound ? state : summary.contributionState,
  };
}

/**
 * Writes an upload's response into every query that shows the contribution. A refetch is not
 * enough, because the connection may drop right after the upload.
 */
export async function cacheSentContribution(queryClient: QueryClient, sent: ContributionDetail) {
  const { id, committeeId, roundId } = sent;
  // The response to a request that began before the upload would undo the changes below.
  await queryClient.cancelQueries({ queryKey: getSummaryKey() });
  await queryClient.cancelQueries({ queryKey: getCommitteeKey(committeeId) });

  patchQueries<ContributionDetail>(
    queryClient,
    getCommitteeKey(committeeId, 'contribution'),
    (contribution) => (contribution.id === id ? sent : contribution),
  );
  queryClient.setQueryData(getCommitteeKey(committeeId, 'contribution', id), sent);
  patchQueries<RoundDetail>(
    queryClient,
    getCommitteeKey(committeeId, 'round', roundId),
    (round) => ({
      ...round,
      contributions: round.contributions.map((item) => (item.id === id ? sent : item)),
    }),
  );
  for (const filter of ['payable', 'collectable'] as const) {
    patchQueries<ContributionList>(queryClient, getContributionsKey(filter), (list) =>
      patchUnpaidList(list, sent),
    );
  }
  const payable = queryClient.getQueryData<ContributionList>(getContributionsKey('payable'));
  patchQueries<CommitteeList>(queryClient, getSummaryKey('committees'), (list) => ({
    ...list,
    items: list.items.map((summary) => patchSummary(summary, sent, payable?.items ?? [])),
  }));
}
