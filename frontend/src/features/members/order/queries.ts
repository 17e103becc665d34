import { getData, useApi, type ApiClient } from '../../../api';
import { useCommitteeDetailMutation } from '../../committees/queries';

interface ShuffleVariables {
  pinnedMembershipIds: string[];
  /** Saved before the draw, so that the pinned slots keep the turns that the screen shows. */
  unsavedOrder?: string[];
}

function savePayoutOrder(api: ApiClient, id: string, membershipIds: string[]) {
  return getData(
    api.PUT('/committees/{id}/payout-order', { params: { path: { id } }, body: { membershipIds } }),
  );
}

export function useSavePayoutOrderMutation(id: string) {
  const api = useApi();
  return useCommitteeDetailMutation(id, (membershipIds: string[]) =>
    savePayoutOrder(api, id, membershipIds),
  );
}

export function useShuffleMutation(id: string) {
  const api = useApi();
  return useCommitteeDetailMutation(id, async ({ unsavedOrder, ...body }: ShuffleVariables) => {
    if (unsavedOrder) await savePayoutOrder(api, id, unsavedOrder);
    return getData(
      api.POST('/committees/{id}/payout-order/shuffle', { params: { path: { id } }, body }),
    );
  });
}
