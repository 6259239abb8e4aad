import { useEffect } from 'react';

import { useDevice } from '@/device';
import { useResync, useSocketEvent } from '@/realtime/hooks';
import { useCurrentUser } from '@/session/session-store';
import { useSignOutHandler } from '@/session/sign-out';
import { isSignedInAs } from '@/session/user-scope';

import { selectActiveJob } from '../driver-state';
import { useDriverService, useDriverState } from './use-driver';

const SYNC_RETRY_INTERVAL_MS = 10_000;

/** Keeps the driver's state current from launch to sign-out. */
export function useDriverSync(): void {
  const { appState } = useDevice();
  const userId = useCurrentUser().id;
  const driver = useDriverService();
  const isSyncDue = useDriverState((state) => state.hasPendingOffline || state.hasFailedSync);

  useEffect(() => {
    void driver.sync();
    // The Settings app may have changed the location permission.
    const unsubscribe = appState.subscribe((isForeground) => isForeground && driver.sync());
    return () => {
      unsubscribe();
      // This covers an expired session too, which runs no sign-out handler.
      if (!isSignedInAs(userId)) void driver.shutDown();
    };
  }, [appState, driver, userId]);

  // The socket can outlive a failed request, and then nothing else would repeat it.
  useEffect(() => {
    if (!isSyncDue) return;
    const interval = setInterval(driver.sync, SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [driver, isSyncDue]);

  useResync(driver.sync);
  useSocketEvent('user.updated', driver.sync);
  useSocketEvent('job.status', driver.sync);
  useSocketEvent('offer.new', ({ offer }) => driver.receiveOffer(offer));
  useSocketEvent('offer.expired', ({ offerId, cause }) => driver.closeOffer(offerId, cause));
  useSocketEvent('driver.position', ({ jobId, eta }) => {
    if (eta) driver.updateAssignment(jobId, ({ job }) => ({ job: { ...job, eta } }));
  });

  useSignOutHandler({
    getBlockReason: () =>
      selectActiveJob(driver.store.getState()) && 'You can sign out once your haul is complete and sent.',
  });
}
