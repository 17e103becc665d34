import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  getData,
  getSummaryKey,
  useApi,
  type CashPaymentRequest,
  type ContributionDetail,
  type ContributionList,
  type ReviewRequest,
  type RoundDetail,
} from '../../api';
import { useCommitteeMutation } from '../../api/useCommitteeMutation';
import { getRoundContributionKey, getRoundKey } from '../rounds/queries';

/** Stores a mutation's response, so that screens show it before the refetch completes. */
function cacheContribution(queryClient: QueryClient, contribution: ContributionDetail): void {
  const { id, committeeId, roundId, membershipId } = contribution;
  queryClient.setQueryData(
    getRoundContributionKey(committeeId, roundId, membershipId),
    contribution,
  );
  queryClient.setQueryData<RoundDetail>(
    getRoundKey(committeeId, roundId),
    (round) =>
      round && {
        ...round,
        contributions: round.contributions.map((item) => (item.id === id ? contribution : item)),
      },
  );
  if (contribution.actions.includes('review')) return;
  queryClient.setQueryData<ContributionList>(
    getSummaryKey('contributions', 'reviewable'),
    (list) => list && { items: list.items.filter((item) => item.id !== id) },
  );
}

function useContributionMutation<Variables>(
  committeeId: string,
  mutationFn: (variables: Variables) => Promise<ContributionDetail>,
) {
  const queryClient = useQueryClient();
  return useCommitteeMutation({
    committeeId,
    mutationFn,
    hasInlineError: true,
    onSuccess: (contribution) => cacheContribution(queryClient, contribution),
  });
}

export function useReviewPaymentMutation(committeeId: string, contributionId: string) {
  const api = useApi();
  const params = { path: { id: contributionId } };
  return useContributionMutation(committeeId, (body: ReviewRequest) =>
    getData(api.POST('/contributions/{id}/review', { params, body })),
  );
}

export function useRecordCashPaymentMutation(committeeId: string, contributionId: string) {
  const api = useApi();
  const params = { path: { id: contributionId } };
  return useContributionMutation(committeeId, (body: CashPaymentRequest) =>
    getData(api.POST('/contributions/{id}/cash-payments', { params, body })),
  );
}

export function useReversePaymentMutation(committeeId: string, paymentId: string) {
  const api = useApi();
  const params = { path: { id: paymentId } };
  return useContributionMutation(committeeId, (reason: string) =>
    getData(api.POST('/payments/{id}/reverse', { params, body: { reason } })),
  );
}

export function useSettleDebtMutation(committeeId: string) {
  const api = useApi();
  return useContributionMutation(committeeId, (paymentId: string) =>
    getData(api.POST('/payments/{id}/settle', { params: { path: { id: paymentId } } })),
  );
}
