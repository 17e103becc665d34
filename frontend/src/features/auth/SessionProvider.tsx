import {
  createContext,
  use,
  useCallback,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { ApiContext, createApiClient, useApi, type Session } from '../../api';
import { useServices } from '../../services';
import { createSessionStore, type SessionStore } from './sessionStore';

type SessionContextValue = { session: Session | null; store: SessionStore };

const SessionContext = createContext<SessionContextValue | null>(null);

type Props = { apiUrl: string; initialSession: Session | null; children: ReactNode };

/** Provides the session and the API client that carries its token. */
export function SessionProvider({ apiUrl, initialSession, children }: Props) {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services, initialSession));
  const session = useSyncExternalStore(store.subscribe, store.getSession);
  const token = session?.token;

  const sessionValue = useMemo(() => ({ session, store }), [session, store]);
  const apiValue = useMemo(() => {
    const onUnauthenticated = token ? () => void store.expireToken(token) : undefined;
    return { apiUrl, api: createApiClient({ apiUrl, token, onUnauthenticated }) };
  }, [apiUrl, store, token]);

  return (
    <SessionContext value={sessionValue}>
      <ApiContext value={apiValue}>{children}</ApiContext>
    </SessionContext>
  );
}

function useSessionContext(): SessionContextValue {
  const value = use(SessionContext);
  if (!value) throw new Error('SessionProvider is missing from the component tree');
  return value;
}

export function useSessionStore(): SessionStore {
  return useSessionContext().store;
}

/** Returns null while nobody is signed in. */
export function useOptionalSession(): Session | null {
  return useSessionContext().session;
}

/** For components that are mounted only while a user is signed in. */
export function useSession() {
  const { session, store } = useSessionContext();
  const api = useApi();
  if (!session) throw new Error('useSession requires a signed-in user');
  const { token, user } = session;

  /** Ends the session on this device after the server has refused its token. */
  const expireSession = useCallback(() => void store.expireToken(token), [store, token]);

  /** Signs out at once, also offline, and revokes the session if the server can be reached. */
  const signOut = useCallback(async () => {
    await Promise.allSettled([api.POST('/auth/sign-out'), store.setSession(null)]);
  }, [api, store]);

  return { token, user, signOut, expireSession };
}
