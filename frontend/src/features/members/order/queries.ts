import { useQueryClient } from '@tanstack/react-query';

import { getData, useApi, type ApiClient } from '../../../api';
import { useCommitteeMutation } from '../../../api/useCommitteeMutation';
import { cacheCommittee } from '../../committees/queries';

export interface ShuffleVariables {
  pinnedMembershipIds: string[];
  /** Saved before the draw, so that the pinned slots keep the turns that the screen shows. */
  unsavedOrder?: string[];
}

function savePayoutOrder(api: ApiClient, id: string, membershipIds: string[]) {
  return getData(
    api.PUT('/committees/{id}/payout-order', { params: { path: { id } }, body: { membershipIds } }),
  );
}

export function useSavePayoutOrderMutation(committeeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCommitteeMutation({
    committeeId,
    hasInlineError: true,
    mutationFn: (membershipIds: string[]) => savePayoutOrder(api, committeeId, membershipIds),
    onSuccess: (committee) => cacheCommittee(queryClient, committee),
  });
}

export function useShuffleMutation(committeeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCommitteeMutation({
    committeeId,
    hasInlineError: true,
    mutationFn: async ({ unsavedOrder, ...body }: ShuffleVariables) => {
      if (unsavedOrder) await savePayoutOrder(api, committeeId, unsavedOrder);
      const params = { path: { id: committeeId } };
      return getData(api.POST('/committees/{id}/payout-order/shuffle', { params, body }));
    },
    onSuccess: (committee) => cacheCommittee(queryClient, committee),
  });
}
