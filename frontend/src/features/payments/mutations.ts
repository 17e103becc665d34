import { useQueryClient } from '@tanstack/react-query';

import {
  getData,
  useApi,
  type CashPaymentRequest,
  type ContributionDetail,
  type ReviewRequest,
} from '../../api';
import { useCommitteeMutation } from '../../api/useCommitteeMutation';
import { cacheContribution } from './cacheContribution';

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
