import type { UserResponse } from '@longbed/api-client';
import { createContext, use } from 'react';

/** `timezone` is the first service area's, in which the console shows times that belong to no job. */
type Session = { agent: UserResponse; timezone: string };

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}
