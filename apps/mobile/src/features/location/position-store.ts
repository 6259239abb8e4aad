import { createStore } from 'zustand';

import type { LocationFix } from '@/device';
import { createUserScope } from '@/session/user-scope';

/** An older fix may be from before the driver parked or lost the GPS signal. */
const MAX_FIX_AGE_MS = 10_000;

type PositionState = {
  position: LocationFix | null;
  /** The phone could not produce a fix when last asked, so `position` is where it was earlier. */
  isPositionLost: boolean;
};

/** Returns the store of the phone's own position, which a map can follow without rendering its screen again. */
export const getPositionStore = createUserScope(({ location }) => {
  const store = createStore<PositionState>(() => ({ position: null, isPositionLost: false }));

  return {
    store,

    /** Resolves to a recent position, or to null when it is unknown. */
    async getCurrentPosition(): Promise<LocationFix | null> {
      const { position } = store.getState();
      const isRecent = position !== null && Math.abs(Date.now() - position.timestamp) <= MAX_FIX_AGE_MS;
      return isRecent ? position : location.getCurrentFix();
    },
  };
});
