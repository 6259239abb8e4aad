import type { SessionResponse, UserResponse } from '@longbed/api-client';
import { create } from 'zustand';

export type AppMode = 'customer' | 'driver';

type SessionState = {
  status: 'restoring' | 'signed_out' | 'signed_in';
  token: string | null;
  /** Outlives the session, so that screens which are still unmounting can read it. */
  user: UserResponse | null;
  mode: AppMode;
  /** True when the server ended the last session, rather than the user. */
  hasExpired: boolean;
  /** True when the last session ended because the account of `user` was deleted, on any device. */
  isAccountDeleted: boolean;
};

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  token: null,
  user: null,
  mode: 'customer',
  hasExpired: false,
  isAccountDeleted: false,
}));

export function isDriver(user: UserResponse): boolean {
  return user.roles.includes('driver');
}

export function startSession(
  { token, user }: SessionResponse,
  mode: AppMode = isDriver(user) ? 'driver' : 'customer',
): void {
  useSessionStore.setState({ status: 'signed_in', token, user, mode, hasExpired: false, isAccountDeleted: false });
}

/** Forgets the session on this device, without calling the server. */
export function endSession(): void {
  useSessionStore.setState({ status: 'signed_out', token: null, hasExpired: false });
}

export function expireSession(): void {
  if (useSessionStore.getState().status === 'signed_in') {
    useSessionStore.setState({ status: 'signed_out', token: null, hasExpired: true });
  }
}

export function endDeletedSession(): void {
  useSessionStore.setState({ status: 'signed_out', token: null, hasExpired: false, isAccountDeleted: true });
}

/** Replaces the signed-in user's details. A late response about another user is ignored. */
export function setCurrentUser(user: UserResponse): void {
  useSessionStore.setState((state) =>
    state.user?.id === user.id ? { user, mode: isDriver(user) ? state.mode : 'customer' } : state,
  );
}

export function setMode(mode: AppMode): void {
  useSessionStore.setState({ mode });
}

/** Returns the signed-in user. Only screens behind sign-in may call it. */
export function useCurrentUser(): UserResponse {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called before sign-in');
  return user;
}
