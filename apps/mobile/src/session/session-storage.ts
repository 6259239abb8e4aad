import type { SessionResponse } from '@longbed/api-client';

import type { StorageAdapter } from '@/device';

import { endSession, startSession, useSessionStore, type AppMode } from './session-store';

const SESSION_STORAGE_KEY = 'session';

/** The user is stored with the token, so that the app starts without a connection. */
type StoredSession = SessionResponse & { mode: AppMode };

/** Loads the stored session into the store. Rejects, and leaves the store unchanged, when the keychain is locked. */
export async function restoreSession(secureStorage: StorageAdapter): Promise<void> {
  const json = await secureStorage.getItem(SESSION_STORAGE_KEY);
  if (json === null) return endSession();

  const { mode, ...session }: StoredSession = JSON.parse(json);
  startSession(session, mode);
}

export function saveSession(secureStorage: StorageAdapter): Promise<void> {
  const { token, user, mode } = useSessionStore.getState();
  if (!token || !user) return secureStorage.removeItem(SESSION_STORAGE_KEY);

  const session: StoredSession = { token, user, mode };
  return secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
}
