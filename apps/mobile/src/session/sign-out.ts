import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { confirm, showErrorToast, showToast } from '@/components';
import { useDevice, type DeviceAdapters } from '@/device';

import { revokeSession } from './revocation';
import { endSession } from './session-store';

type SignOutHandler = {
  /** Returns, in the user's words, why signing out is not possible now. */
  getBlockReason?: () => string | null | undefined;
  /** Removes the feature's local state. It runs after the server has revoked the token. */
  onSignOut?: () => unknown;
};

const handlers = new Set<SignOutHandler>();

/** Lets a feature refuse a sign-out or clean up after one. Call it from a root mount. */
export function useSignOutHandler(handler: SignOutHandler): void {
  useEffect(() => {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  }, [handler]);
}

/** Runs `request`, which revokes the token. If it succeeds, runs every feature's cleanup and forgets the session. */
export async function signOutAfter(request: () => Promise<unknown>): Promise<void> {
  // The server closes the socket before it responds, which unmounts the components that registered these.
  const registeredHandlers = [...handlers];
  await request();
  await Promise.allSettled(registeredHandlers.map(async ({ onSignOut }) => onSignOut?.()));
  endSession();
}

async function signOut(adapters: DeviceAdapters): Promise<void> {
  const blockReason = [...handlers].map(({ getBlockReason }) => getBlockReason?.()).find(Boolean);
  if (blockReason) return showToast(blockReason, 'warning');

  const isConfirmed = await confirm({
    title: 'Sign out?',
    message: 'You’ll need a new code to sign back in.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
  });
  if (isConfirmed) await signOutAfter(() => revokeSession(adapters));
}

/** A mutation that asks for confirmation and signs out. */
export function useSignOut() {
  const adapters = useDevice();

  return useMutation({ mutationFn: () => signOut(adapters), onError: showErrorToast });
}
