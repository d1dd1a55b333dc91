import { createContext, use } from 'react';

import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);

/** Returns the session of the enclosing `SessionGate`. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionGate');
  return session;
}
