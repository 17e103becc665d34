import { useQuery } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';

import { getData, useApi } from '../../api';
import { getDeviceTimeZone, useTranslation } from '../../i18n';
import { useUpdateProfileMutation } from './queries';
import { useSession, useSessionStore } from './SessionProvider';

const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

/** Repeats a request on reconnection and in the foreground if it failed or is an hour old. */
const RENEWAL_OPTIONS = {
  networkMode: 'online',
  refetchOnReconnect: true,
  staleTime: RENEWAL_INTERVAL_MS,
  gcTime: 0,
} as const;

/** A new token reconnects the WebSocket and restarts uploads, so a fresh one is kept. */
function isRenewalDue(token: string): boolean {
  const { exp = 0 } = jwtDecode(token);
  return exp * 1000 - Date.now() < SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS;
}

/**
 * Renews the token when the app opens, and reports the device's time zone and language, which
 * reminders use. Only the server's 401 ends a session, because the device's clock can be wrong.
 */
export function useSessionRenewal(): void {
  const api = useApi();
  const store = useSessionStore();
  const { token } = useSession();
  const { locale } = useTranslation();
  const { mutateAsync: updateProfile } = useUpdateProfileMutation();

  const { data: openedAt } = useQuery({
    ...RENEWAL_OPTIONS,
    queryKey: ['auth', 'renewal'],
    queryFn: async () => {
      if (isRenewalDue(token)) {
        const renewal = await getData(api.POST('/auth/refresh'));
        await store.replaceToken(token, renewal.token);
      }
      return Date.now();
    },
  });

  useQuery({
    ...RENEWAL_OPTIONS,
    queryKey: ['auth', 'deviceSettings', locale],
    queryFn: () => updateProfile({ locale, timeZone: getDeviceTimeZone() }),
    enabled: openedAt !== undefined,
  });
}
