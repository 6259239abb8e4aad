import { signOut } from '@longbed/api-client';

import { getErrorCode, getErrorStatus, isRetryableError } from '@/api/errors';
import type { DeviceAdapters } from '@/device';

import { eraseUserData } from './erase-user-data';
import { useSessionStore } from './session-store';
import { isSignedInAs } from './user-scope';

const PENDING_REVOCATION_STORAGE_KEY = 'pending-revocation';

type PendingRevocation = { token: string; userId: string };

/**
 * Revokes the current token, and rejects when the server refuses. An unreachable server must not lock the user into
 * the account, so the token is then stored for `sendPendingRevocation`.
 */
export async function revokeSession({ notifications, secureStorage }: DeviceAdapters): Promise<void> {
  const { token, user } = useSessionStore.getState();
  if (!token || !user) return;

  try {
    const deviceToken = await notifications.getDeviceToken();
    await signOut({ body: { deviceToken: deviceToken?.token } });
  } catch (error) {
    if (getErrorStatus(error) === 401) return;
    if (!isRetryableError(error)) throw error;
    const revocation: PendingRevocation = { token, userId: user.id };
    await secureStorage.setItem(PENDING_REVOCATION_STORAGE_KEY, JSON.stringify(revocation));
  }
}

/** Revokes the token of an offline sign-out. The token stays stored until the server answers. */
export async function sendPendingRevocation(adapters: DeviceAdapters): Promise<void> {
  const { notifications, secureStorage } = adapters;
  const json = await secureStorage.getItem(PENDING_REVOCATION_STORAGE_KEY);
  if (json === null) return;

  const { token, userId }: PendingRevocation = JSON.parse(json);
  // A user who has signed in again keeps the notifications of this device.
  const deviceToken = isSignedInAs(userId) ? null : await notifications.getDeviceToken();
  try {
    await signOut({ headers: { Authorization: `Bearer ${token}` }, body: { deviceToken: deviceToken?.token } });
  } catch (error) {
    if (isRetryableError(error)) return;
    if (getErrorCode(error) === 'account_deleted') await eraseUserData(adapters, userId);
  }
  await secureStorage.removeItem(PENDING_REVOCATION_STORAGE_KEY);
}
