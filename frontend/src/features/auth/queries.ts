import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getData,
  useApi,
  type SignInCodeRequest,
  type UpdateProfileRequest,
  type VerifyCodeRequest,
} from '../../api';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services';
import { deleteStoredProofs } from '../payments/queue/proofStorage';
import { useSession, useSessionStore } from './SessionProvider';

export function useAuthChannelsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['auth', 'channels'],
    queryFn: () => getData(api.GET('/auth/channels')),
  });
}

export function useRequestCodeMutation() {
  const api = useApi();
  const { locale } = useTranslation();
  return useMutation({
    mutationFn: (address: SignInCodeRequest) =>
      getData(api.POST('/auth/code/request', { body: { locale, ...address } })),
  });
}

/** Success starts the session, and the navigator then leaves the sign-in screens. */
export function useVerifyCodeMutation() {
  const api = useApi();
  const store = useSessionStore();
  return useMutation({
    mutationFn: (body: VerifyCodeRequest) => getData(api.POST('/auth/code/verify', { body })),
    onSuccess: (session) => store.setSession(session),
  });
}

export function useUpdateProfileMutation() {
  const api = useApi();
  const store = useSessionStore();
  return useMutation({
    // A scope runs its mutations in series, so an older response cannot overwrite a newer one.
    scope: { id: 'profile' },
    mutationFn: (body: UpdateProfileRequest) => getData(api.PATCH('/me', { body })),
    onSuccess: (user) => store.updateUser(user),
  });
}

export function useDeleteAccountMutation() {
  const { user } = useSession();
  const { fileStorage } = useServices();
  const api = useApi();
  const store = useSessionStore();
  return useMutation({
    mutationFn: () => getData(api.DELETE('/me')),
    onSuccess: async () => {
      await store.setSession(null);
      await deleteStoredProofs(user.id, fileStorage);
    },
  });
}
