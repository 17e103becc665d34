import { skipToken, useQuery } from '@tanstack/react-query';

import { getData, useApi } from '../../../api';
import { useCommitteeMutation } from '../../../api/useCommitteeMutation';

export function useInvitePreviewQuery(code: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['invite', code],
    queryFn: code
      ? () => getData(api.GET('/invites/{code}', { params: { path: { code } } }))
      : skipToken,
    gcTime: 0,
    // Each lookup of an unknown code counts against the user's rate limit.
    refetchOnWindowFocus: false,
  });
}

export function useJoinCommitteeMutation() {
  const api = useApi();
  return useCommitteeMutation({
    hasInlineError: true,
    mutationFn: (code: string) => getData(api.POST('/memberships/join', { body: { code } })),
  });
}
