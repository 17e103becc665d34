import { queryOptions, useQueryClient } from '@tanstack/react-query';

import {
  getCommitteeKey,
  getData,
  useApi,
  useVisibleQuery,
  type ApiClient,
  type RoundDetail,
} from '../../api';
import { useCommitteeMutation } from '../../api/useCommitteeMutation';
import type { CalendarDate } from '../../i18n';
import { useServices } from '../../services';
import { useCommitteeQuery } from '../committees/queries';
import { UPLOAD_OPTIONS } from '../payments/proof';

export function getRoundKey(committeeId: string, roundId: string) {
  return getCommitteeKey(committeeId, 'round', roundId);
}

export function getRoundQueryOptions(api: ApiClient, committeeId: string, roundId: string) {
  return queryOptions({
    queryKey: getRoundKey(committeeId, roundId),
    queryFn: () => getData(api.GET('/rounds/{id}', { params: { path: { id: roundId } } })),
  });
}

function useRoundQuery(committeeId: string, roundId: string) {
  return useVisibleQuery(getRoundQueryOptions(useApi(), committeeId, roundId));
}

/** Loads a round and its committee in parallel, as one result for QueryView. */
export function useRoundWithCommitteeQuery(committeeId: string, roundId: string) {
  const committeeQuery = useCommitteeQuery(committeeId);
  const roundQuery = useRoundQuery(committeeId, roundId);
  const committee = committeeQuery.data;
  const round = roundQuery.data;
  return {
    data: committee && round && { committee, round },
    error: roundQuery.error ?? committeeQuery.error,
    refetch: () => Promise.all([committeeQuery.refetch(), roundQuery.refetch()]),
  };
}

export type RoundWithCommittee = NonNullable<ReturnType<typeof useRoundWithCommitteeQuery>['data']>;

function useRoundMutation<Variables>(
  committeeId: string,
  mutationFn: (variables: Variables) => Promise<RoundDetail>,
) {
  const queryClient = useQueryClient();
  return useCommitteeMutation({
    committeeId,
    mutationFn,
    hasInlineError: true,
    onSuccess: (round) => queryClient.setQueryData(getRoundKey(committeeId, round.id), round),
  });
}

interface PayoutInput {
  paidOutAt: CalendarDate;
  imageUri?: string;
}

export function useRecordPayoutMutation(committeeId: string, roundId: string) {
  const api = useApi();
  const { fileStorage } = useServices();
  const params = { path: { id: roundId } };

  async function uploadProof(imageUri: string) {
    const image = await fileStorage.createUploadPart(imageUri);
    return getData(api.POST('/proofs', { ...UPLOAD_OPTIONS, body: { committeeId, image } }));
  }

  return useRoundMutation(committeeId, async ({ paidOutAt, imageUri }: PayoutInput) => {
    const proof = imageUri ? await uploadProof(imageUri) : undefined;
    const body = { paidOutAt, proofId: proof?.id };
    return getData(api.POST('/rounds/{id}/payout', { params, body }));
  });
}

export function useAcknowledgePayoutMutation(committeeId: string, roundId: string) {
  const api = useApi();
  const params = { path: { id: roundId } };
  return useRoundMutation(committeeId, (received: boolean) =>
    getData(api.POST('/rounds/{id}/acknowledgement', { params, body: { received } })),
  );
}
