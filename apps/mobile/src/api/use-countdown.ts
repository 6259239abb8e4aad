import { useSyncExternalStore } from 'react';

import { getServerNow } from './server-clock';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the whole seconds until `deadline` (ISO 8601) by the server's clock; 0 after it or without one. */
export function useCountdown(deadline: string | null | undefined): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    deadline ? Math.max(0, Math.ceil((Date.parse(deadline) - getServerNow()) / 1000)) : 0,
  );
}

/** Returns whether `deadlineMs` has passed by the server's clock. It re-renders only when that changes. */
export function useHasPassed(deadlineMs: number | undefined): boolean {
  return useSyncExternalStore(subscribeToTicks, () => deadlineMs !== undefined && getServerNow() >= deadlineMs);
}
