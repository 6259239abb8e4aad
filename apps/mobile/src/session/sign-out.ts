import { signOut as revokeSession } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorStatus, isRetryableError } from '@/api/errors';
import { confirm, showErrorToast, showToast } from '@/components';
import { useDevice, type DeviceAdapters } from '@/device';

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

/** Runs every feature's cleanup and forgets the session, for a token that the server has already revoked. */
export async function signOutLocally(): Promise<void> {
  await Promise.allSettled([...handlers].map(async ({ onSignOut }) => onSignOut?.()));
  endSession();
}

async function signOut({ notifications }: DeviceAdapters): Promise<void> {
  const blockReason = [...handlers].map(({ getBlockReason }) => getBlockReason?.()).find(Boolean);
  if (blockReason) return showToast(blockReason, 'warning');

  const isConfirmed = await confirm({
    title: 'Sign out?',
    message: 'You’ll need a new code to sign back in.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
  });
  if (!isConfirmed) return;

  try {
    const deviceToken = await notifications.getDeviceToken();
    await revokeSession({ body: { deviceToken: deviceToken?.token } });
  } catch (error) {
    // Only a refusal keeps the session. An unreachable server must not lock the user into the account.
    if (!isRetryableError(error) && getErrorStatus(error) !== 401) throw error;
  }
  await signOutLocally();
}

/** A mutation that asks for confirmation and signs out. */
export function useSignOut() {
  const adapters = useDevice();

  return useMutation({ mutationFn: () => signOut(adapters), onError: showErrorToast });
}
