import { getDistanceMeters, type Coordinate } from '@longbed/shared';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDevice, usePermission, type LocationFix } from '@/device';
import { useDriverState } from '@/features/driver/hooks/use-driver';
import { useCurrentUser, useSessionStore } from '@/session/session-store';

import { getPingReporter } from '../ping-reporter';
import { getPositionStore } from '../position-store';

/** Well inside the 60 s after which matching skips a silent driver. */
const FIX_POLL_INTERVAL_MS = 15_000;

export function usePositionStore() {
  return getPositionStore(useDevice(), useCurrentUser().id);
}

export function useIsPositionLost(): boolean {
  return useStore(usePositionStore().store, ({ isPositionLost }) => isPositionLost);
}

/** Renders again only when the answer changes. An unknown position is not within any radius. */
export function useIsWithinRadius(center: Coordinate, radiusMeters: number): boolean {
  return useStore(
    usePositionStore().store,
    ({ position }) => position !== null && getDistanceMeters(position, center) <= radiusMeters,
  );
}

/**
 * Follows the phone's position in the foreground. It also feeds the pings, which keeps the customer's map live when
 * a driver has withdrawn background access in the middle of a job.
 */
export function usePositionWatcher(): void {
  const adapters = useDevice();
  const userId = useCurrentUser().id;
  const isDriverMode = useSessionStore(({ mode }) => mode === 'driver');
  const isOnline = useDriverState((state) => state.isOnline);
  const { status: permissionStatus } = usePermission(adapters.location.permission);

  // A watch that began without the permission stays silent, so it restarts whenever that may have changed.
  useEffect(() => {
    if (!isOnline && !(isDriverMode && permissionStatus === 'granted')) return;
    const { store, getCurrentPosition } = getPositionStore(adapters, userId);
    const reportFixes = getPingReporter(adapters, userId);

    function handleFix(position: LocationFix) {
      store.setState({ position, isPositionLost: false });
      void reportFixes([position]);
    }

    // A parked phone may yield no fix until it is asked for one.
    async function pollFix() {
      const position = await getCurrentPosition();
      if (position) handleFix(position);
      else store.setState({ isPositionLost: true });
    }

    void adapters.location.getCurrentFix().then((position) => {
      if (!store.getState().position) store.setState({ position });
    });
    const stopWatching = adapters.location.watchFixes(handleFix);
    const interval = isOnline ? setInterval(pollFix, FIX_POLL_INTERVAL_MS) : undefined;
    return () => {
      stopWatching();
      clearInterval(interval);
      store.setState({ isPositionLost: false });
    };
  }, [adapters, isDriverMode, isOnline, permissionStatus, userId]);
}
