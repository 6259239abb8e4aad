import type { JobResponse, OfferResponse } from '@longbed/api-client';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistStorage } from '@/device';
import { createUserScope } from '@/session/user-scope';

import { notifyDriverOfChanges } from './driver-notifications';
import {
  initialDriverState,
  selectActiveJob,
  selectPendingOffer,
  type Assignment,
  type LocalDriverState,
  type OfferPhase,
} from './driver-state';

/** An offer is left out, since it expires within seconds; so are the stops of a job that is over. */
function selectStoredState(state: LocalDriverState): Partial<LocalDriverState> {
  return {
    config: state.config,
    isOnline: state.isOnline,
    otherSession: state.otherSession,
    hasPendingOffline: state.hasPendingOffline,
    wasPermissionRevoked: state.wasPermissionRevoked,
    supersededStep: state.supersededStep,
    unreadMessageCount: state.unreadMessageCount,
    assignment: selectActiveJob(state) || !state.assignment?.isDismissed ? state.assignment : null,
  };
}

/** Returns a driver's durable state and the changes to it. Nothing may write to it before `hydration` resolves. */
export const getDriverStore = createUserScope((adapters, userId) => {
  const store = createStore(
    persist(() => initialDriverState, {
      name: `driver-state:${userId}`,
      storage: createPersistStorage(adapters),
      partialize: selectStoredState,
      skipHydration: true,
    }),
  );

  async function hydrateStore(): Promise<void> {
    await store.persist.rehydrate();
    store.setState({ isLoaded: true });
    store.subscribe((state, previousState) => notifyDriverOfChanges(adapters, state, previousState));
  }

  /** Applies a change that the responses of requests already in flight do not reflect. */
  function commitChange(change: Partial<LocalDriverState> = {}): void {
    store.setState(({ revision }) => ({ ...change, revision: revision + 1 }));
  }

  /** Does nothing unless `jobId` is the driver's latest job. */
  function updateAssignment(jobId: string, getChange: (assignment: Assignment) => Partial<Assignment>): void {
    const { assignment } = store.getState();
    if (assignment?.job.id === jobId) store.setState({ assignment: { ...assignment, ...getChange(assignment) } });
  }

  /** Replaces the latest job's details, unless `job` is another job or an older version. */
  function updateJob(job: JobResponse): void {
    updateAssignment(job.id, (assignment) => (job.version < assignment.job.version ? {} : { job }));
  }

  function assignJob(job: JobResponse): void {
    if (store.getState().assignment?.job.id === job.id) return updateJob(job);
    store.setState({
      assignment: { job, isReleased: false, isDismissed: false, arrivedAt: null },
      offerPhase: 'dismissed',
      unreadMessageCount: 0,
    });
  }

  /** An offer that has been shown once never opens again. */
  function receiveOffer(offer: OfferResponse): void {
    const state = store.getState();
    if (state.isOnline && state.offer?.id !== offer.id) commitChange({ offer, offerPhase: 'pending' });
  }

  function closeOffer(offerId: string, offerPhase: Exclude<OfferPhase, 'pending'>): void {
    const state = store.getState();
    const offer = offerPhase === 'dismissed' ? state.offer : selectPendingOffer(state);
    if (offer?.id === offerId) store.setState({ offerPhase });
  }

  return {
    store,
    hydration: hydrateStore(),
    commitChange,
    updateAssignment,
    updateJob,
    assignJob,
    receiveOffer,
    closeOffer,
    reset: () => commitChange({ ...initialDriverState, isLoaded: true }),
  };
});

export type DriverStore = ReturnType<typeof getDriverStore>;
