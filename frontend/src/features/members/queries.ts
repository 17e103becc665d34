import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  getCommitteeKey,
  getData,
  useApi,
  type AddMemberRequest,
  type CommitteeDetail,
  type Membership,
  type UpdateMembershipRequest,
} from '../../api';
import { useCommitteeMutation } from '../../api/useCommitteeMutation';

/** `onSuccess` also runs when a live event has unmounted the caller before the response. */
type MutationOptions = { hasInlineError?: boolean; onSuccess?: () => void };

/** Replaces the cached membership `id` with `replacement`, or removes it without one. */
function replaceMembership(
  queryClient: QueryClient,
  committeeId: string,
  id: string,
  replacement?: Membership,
) {
  queryClient.setQueryData<CommitteeDetail>(getCommitteeKey(committeeId, 'detail'), (committee) => {
    if (!committee) return undefined;
    const getSortKey = ({ slotNumber }: Membership) => slotNumber ?? committee.slotCount + 1;
    const memberships = committee.memberships
      .filter((membership) => membership.id !== id && membership.id !== replacement?.id)
      .concat(replacement ?? [])
      .sort((first, second) => getSortKey(first) - getSortKey(second));
    return { ...committee, memberships };
  });
}

/** A mutation whose response replaces the membership `id` in the cache, or is added to it. */
function useMembershipMutation<Variables = void>(
  { committeeId, id }: { committeeId: string; id?: string },
  mutationFn: (variables: Variables) => Promise<Membership>,
  { hasInlineError = true, onSuccess }: MutationOptions = {},
) {
  const queryClient = useQueryClient();
  return useCommitteeMutation({
    committeeId,
    mutationFn,
    hasInlineError,
    onSuccess: (membership) => {
      replaceMembership(queryClient, committeeId, id ?? membership.id, membership);
      onSuccess?.();
    },
  });
}

const toPathParams = (id: string) => ({ params: { path: { id } } });

export function useAddMemberMutation(committeeId: string) {
  const api = useApi();
  return useMembershipMutation({ committeeId }, (member: Omit<AddMemberRequest, 'committeeId'>) =>
    getData(api.POST('/memberships', { body: { ...member, committeeId } })),
  );
}

/** Approves `request`, then makes its member the payer of the given slots. */
export function useApproveMembershipMutation(request: Membership, options?: MutationOptions) {
  const api = useApi();
  return useMembershipMutation(
    request,
    async (slotIds: string[]) => {
      const member = await getData(api.POST('/memberships/{id}/approve', toPathParams(request.id)));
      const body = { payerMembershipId: member.id };
      await Promise.all(
        slotIds.map((id) => getData(api.PATCH('/memberships/{id}', { ...toPathParams(id), body }))),
      );
      return member;
    },
    options,
  );
}

export function useUpdateMembershipMutation(membership: Membership, options?: MutationOptions) {
  const api = useApi();
  return useMembershipMutation(
    membership,
    (body: UpdateMembershipRequest) =>
      getData(api.PATCH('/memberships/{id}', { ...toPathParams(membership.id), body })),
    options,
  );
}

export function useUnlinkMembershipMutation(membership: Membership, options?: MutationOptions) {
  const api = useApi();
  return useMembershipMutation(
    membership,
    (reason: string) =>
      getData(
        api.POST('/memberships/{id}/unlink', { ...toPathParams(membership.id), body: { reason } }),
      ),
    options,
  );
}

/** Resolves to the given slot with its new `claimCode`. */
export function useIssueClaimCodeMutation(committeeId: string) {
  const api = useApi();
  return useMembershipMutation({ committeeId }, async (slot: Membership) => ({
    ...slot,
    claimCode: await getData(api.POST('/memberships/{id}/claim-code', toPathParams(slot.id))),
  }));
}

/** Declines or removes a membership. Without `committeeId` it withdraws the user's own request. */
export function useDeleteMembershipMutation(committeeId?: string, options?: MutationOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCommitteeMutation({
    committeeId,
    hasInlineError: options?.hasInlineError,
    mutationFn: (id: string) => getData(api.DELETE('/memberships/{id}', toPathParams(id))),
    onSuccess: (_data, id) => {
      options?.onSuccess?.();
      if (committeeId) replaceMembership(queryClient, committeeId, id);
    },
  });
}
