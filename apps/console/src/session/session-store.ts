import { create } from 'zustand';

import { queryClient } from '@/api/query-client';

const TOKEN_STORAGE_KEY = 'longbed.console.token';

export const useSessionStore = create(() => ({ token: localStorage.getItem(TOKEN_STORAGE_KEY) }));

function applyStoredToken(): void {
  useSessionStore.setState({ token: localStorage.getItem(TOKEN_STORAGE_KEY) });
  queryClient.removeQueries();
}

export function startSession(token: string): void {
  localStorage.setItem(TOKEN_STORAGE_KEY, token);
  applyStoredToken();
}

export function endSession(): void {
  localStorage.removeItem(TOKEN_STORAGE_KEY);
  applyStoredToken();
}

/** Follows a sign-in or sign-out in another tab. */
export function followOtherTabs(): void {
  addEventListener('storage', ({ key }) => key === TOKEN_STORAGE_KEY && applyStoredToken());
}
