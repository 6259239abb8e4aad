import {
  getConfig,
  getDriverState,
  goOffline as postOffline,
  goOnline as postOnline,
  type DriverState,
} from '@longbed/api-client';
import type { Coordinate } from '@longbed/shared';
import { isAxiosError } from 'axios';

import { getErrorCode } from '@/api/errors';
import { selectJobEntries } from '@/features/active-job/job-progress';
import { getOfflineQueue } from '@/features/offline-queue/offline-queue';
import { createUserScope, isSignedInAs } from '@/session/user-scope';

import { applyServerState } from './apply-server-state';
import { notifyDriverOfRefusal } from './driver-notifications';
import { getPingBufferKey, selectActiveJob } from './driver-state';
import { getDriverStore } from './driver-store';

/** Keeps three things in agreement: the stored driver state, the server's, and the phone's location updates. */
export const getDriverService = createUserScope((adapters, userId) => {
  const { appState, backgroundLocation, crashReporter, storage } = adapters;
  const driver = getDriverStore(adapters, userId);
  const queue = getOfflineQueue(adapters, userId);
  let hasFetchedConfig = false;
  let offlineRequest: Promise<void> | null = null;
  let trackingUpdate = Promise.resolve();

  queue.store.subscribe((state, previousState) => {
    if (previousState.isLoaded) notifyDriverOfRefusal(adapters, state.entries, previousState.entries);
  });

  /** A failed request is repeated by the next trigger. Any other error is a defect. */
  function reportDefect(error: unknown): void {
    if (!isAxiosError(error)) crashReporter.recordError(error as Error);
  }

  async function fetchConfig(): Promise<void> {
    if (hasFetchedConfig) return;
    driver.store.setState({ config: (await getConfig()).data });
    hasFetchedConfig = true;
  }

  function markOffline({ wasPermissionRevoked = false } = {}): void {
    driver.commitChange({ isOnline: false, hasPendingOffline: true, offerPhase: 'dismissed', wasPermissionRevoked });
    void sync();
  }

  async function applyTrackingState(): Promise<void> {
    const isPermitted = (await backgroundLocation.permission.getStatus()) === 'granted';
    const state = driver.store.getState();
    // A job continues without the permission, and its screen asks for it back.
    if (state.isOnline && !isPermitted && !selectActiveJob(state)) markOffline({ wasPermissionRevoked: true });

    if (!driver.store.getState().isOnline) await backgroundLocation.stopUpdates();
    // Android refuses to start a foreground service from the background.
    else if (isPermitted && appState.isForeground()) await backgroundLocation.startUpdates();
  }

  /** Calls run one after another, so a slow start cannot overtake the stop that follows it. */
  function reconcileTracking(): Promise<void> {
    const update = trackingUpdate.then(applyTrackingState);
    trackingUpdate = update.catch(() => {});
    return update;
  }

  /** Applies the state that `request` returns. Returns false when a local change has made that state stale. */
  async function requestState(request: () => Promise<{ data: DriverState }>): Promise<boolean> {
    const { revision } = driver.store.getState();
    const { data } = await request();
    if (revision !== driver.store.getState().revision) return false;
    await applyServerState(driver, data);
    await reconcileTracking();
    return true;
  }

  async function sendPendingOffline(): Promise<void> {
    await queue.load();
    const hasQueuedCompletion = selectJobEntries(queue.store.getState().entries).some(
      ({ kind }) => kind === 'job_complete',
    );
    try {
      await postOffline();
    } catch (error) {
      if (getErrorCode(error) !== 'job_in_progress') throw error;
      // Without a queued Mark Complete, the job is one whose acceptance this phone never heard of.
      if (hasQueuedCompletion) return;
    }
    driver.commitChange({ hasPendingOffline: false });
  }

  async function exchangeState(): Promise<void> {
    if (driver.store.getState().hasPendingOffline) {
      offlineRequest ??= sendPendingOffline().finally(() => (offlineRequest = null));
      await offlineRequest;
    }
    await fetchConfig();
    let isApplied = false;
    // After a sign-out, a repeated request would carry the next user's token.
    while (!isApplied && isSignedInAs(userId)) isApplied = await requestState(getDriverState);
  }

  /** Reconciles the tracking, sends a pending Go Offline and fetches the server's state. Never rejects. */
  async function sync(): Promise<void> {
    await driver.hydration;
    await reconcileTracking().catch(crashReporter.recordError);
    try {
      await exchangeState();
      driver.store.setState({ hasFailedSync: false });
    } catch (error) {
      driver.store.setState({ hasFailedSync: true });
      reportDefect(error);
    }
  }

  /** Also takes over from another phone. Rejects, leaving the driver Offline, when the server or the location service refuses. */
  async function goOnline({ lat, lng }: Coordinate): Promise<void> {
    await fetchConfig();
    await offlineRequest?.catch(reportDefect);
    // A pending Go Offline must not follow this request to the server.
    const { hasPendingOffline } = driver.store.getState();
    driver.commitChange({ hasPendingOffline: false });
    try {
      const { data } = await postOnline({ body: { lat, lng } });
      // The rest of this response may be older than an offer that the socket has delivered.
      driver.commitChange({ isOnline: true, otherSession: null, wasPermissionRevoked: false });
      if (data.job) driver.assignJob(data.job);
      await reconcileTracking();
    } catch (error) {
      // The request may have arrived although its response did not.
      if (hasPendingOffline || getErrorCode(error) === undefined) markOffline();
      throw error;
    }
    void sync();
  }

  return {
    ...driver,
    requestState,
    sync,
    goOnline,

    /** Stops the tracking at once, and tells the server when it can. */
    goOffline: () => markOffline(),

    /** Forgets the driver's state and stops the tracking, once the session has ended. */
    async shutDown(): Promise<void> {
      hasFetchedConfig = false;
      driver.reset();
      await reconcileTracking().catch(crashReporter.recordError);
      await storage.removeItem(getPingBufferKey(userId)).catch(crashReporter.recordError);
    },
  };
});

export type DriverService = ReturnType<typeof getDriverService>;
