import { useQuery } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import { useEffect } from 'react';

import { getData, useApi, useIsOnline } from '../../api';
import { getDeviceTimeZone, useTranslation } from '../../i18n';
import { useUpdateProfileMutation } from './queries';
import { useSession, useSessionStore } from './SessionProvider';

const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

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
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfileMutation();

  const { data: openedAt } = useQuery({
    queryKey: ['auth', 'renewal'],
    queryFn: async () => {
      if (isRenewalDue(token)) {
        const renewal = await getData(api.POST('/auth/refresh'));
        await store.replaceToken(token, renewal.token);
      }
      return Date.now();
    },
    networkMode: 'online',
    refetchOnReconnect: true,
    staleTime: RENEWAL_INTERVAL_MS,
  });

  useEffect(() => {
    if (openedAt && isOnline) updateProfile({ locale, timeZone: getDeviceTimeZone() });
  }, [isOnline, locale, openedAt, updateProfile]);
}
