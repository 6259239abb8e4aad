import type { DriverPosition, DriverPositionEvent, Eta } from '@longbed/api-client';
import { createStore, type StoreApi } from 'zustand';

export type TrackingState = { position: DriverPosition | null; eta: Eta | null; hasArrived: boolean };

/** Positions live outside the query cache, so that a ping re-renders only the components that select them. */
export type TrackingStore = StoreApi<TrackingState>;

export function createTrackingStore(initialState: TrackingState): TrackingStore {
  return createStore(() => initialState);
}

function isBefore(timestamp: string, otherTimestamp: string | undefined): boolean {
  return otherTimestamp !== undefined && Date.parse(timestamp) < Date.parse(otherTimestamp);
}

/** Merges an update from the socket or a fetch. They arrive in any order, and an older value never wins. */
export function mergeTrackingState(state: TrackingState, update: TrackingState | DriverPositionEvent): TrackingState {
  const hasCurrentPosition = update.position && !isBefore(update.position.recordedAt, state.position?.recordedAt);
  const hasCurrentEta = update.eta && !isBefore(update.eta.computedAt, state.eta?.computedAt);

  return {
    position: hasCurrentPosition ? update.position : state.position,
    hasArrived: hasCurrentPosition ? update.hasArrived : state.hasArrived,
    eta: hasCurrentEta ? update.eta : state.eta,
  };
}
