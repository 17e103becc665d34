import type { Session, User } from '../../api';
import type { Services } from '../../services';
import { createEmitter } from '../../services/emitter';
import { clearSession, saveSession } from './sessionStorage';

/** Holds the current session. A late response that belongs to an earlier one changes nothing. */
export function createSessionStore(services: Services, initialSession: Session | null) {
  const { emit, subscribe } = createEmitter<void>();
  let session = initialSession;

  function setSession(nextSession: Session | null): Promise<void> {
    session = nextSession;
    emit();
    return nextSession ? saveSession(services.tokenStorage, nextSession) : clearSession(services);
  }

  return {
    subscribe,
    setSession,
    getSession: () => session,
    async updateUser(user: User) {
      if (session?.user.id === user.id) await setSession({ ...session, user });
    },
    async replaceToken(previousToken: string, token: string) {
      if (session?.token === previousToken) await setSession({ ...session, token });
    },
    async expireToken(token: string) {
      if (session?.token === token) await setSession(null);
    },
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
