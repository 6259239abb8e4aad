import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/device';
import { useResync } from '@/realtime/hooks';

import { useOfflineQueue } from '../hooks/use-offline-queue';

/** Drains the queue at launch, when its backoff elapses, and at each sign that the connection is back. */
export function QueueRunner() {
  const { appState, connectivity } = useDevice();
  const { store, drain } = useOfflineQueue();
  const retryAt = useStore(store, (state) => state.retryAt);

  useEffect(() => void drain(), [drain]);
  useEffect(() => connectivity.subscribe((isConnected) => isConnected && drain()), [connectivity, drain]);
  useEffect(() => appState.subscribe((isForeground) => isForeground && drain()), [appState, drain]);
  useResync(drain);

  useEffect(() => {
    if (retryAt === null) return;
    const timer = setTimeout(drain, retryAt - Date.now());
    return () => clearTimeout(timer);
  }, [drain, retryAt]);

  return null;
}
