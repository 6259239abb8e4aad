import type { DeviceAdapters, LocationFix } from '@/device';
import { getDriverService } from '@/features/driver/driver-service';
import { getOfflineQueue } from '@/features/offline-queue/offline-queue';
import { initializeServices } from '@/services';
import { useSessionStore } from '@/session/session-store';
import { isSignedInAs } from '@/session/user-scope';

import { getPingReporter } from './ping-reporter';

async function runLocationTask(adapters: DeviceAdapters, fixes: LocationFix[]): Promise<void> {
  // This rejects while the keychain is locked, which is not a sign-out: the updates continue.
  await initializeServices(adapters);
  const { status, user } = useSessionStore.getState();
  if (status !== 'signed_in' || !user) return adapters.backgroundLocation.stopUpdates();

  const driver = getDriverService(adapters, user.id);
  await driver.hydration;
  if (!driver.store.getState().isOnline) return adapters.backgroundLocation.stopUpdates();

  const reportFixes = getPingReporter(adapters, user.id);
  await Promise.all([reportFixes(fixes), getOfflineQueue(adapters, user.id).drainIfDue()]);
  // One of those requests may have found the session expired.
  if (!isSignedInAs(user.id)) await driver.shutDown();
}

/**
 * Defines the task that reports the driver's position and drains the offline queue. It reads all of its state from
 * storage, since a headless start mounts no component.
 */
export function defineLocationTask(adapters: DeviceAdapters): void {
  adapters.backgroundLocation.defineTask((fixes) =>
    runLocationTask(adapters, fixes).catch(adapters.crashReporter.recordError),
  );
}
