import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../use-required-context.ts';
import type { Session, SessionState } from './session.ts';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}

/** True while the server does not answer, whatever the device says about its network. */
export function useIsOffline(): boolean {
  const { isOffline } = useSession();
  return useSyncExternalStore(isOffline.subscribe, isOffline.getValue);
}
