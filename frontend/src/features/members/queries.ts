import { getData, useApi } from '../../api';
import { useCommitteeMutation } from '../../api/useCommitteeMutation';

/** Declines or removes a membership. Without `committeeId` it withdraws the user's own request. */
export function useDeleteMembershipMutation(committeeId?: string) {
  const api = useApi();
  return useCommitteeMutation({
    committeeId,
    mutationFn: (id: string) =>
      getData(api.DELETE('/memberships/{id}', { params: { path: { id } } })),
  });
}
