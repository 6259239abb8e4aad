import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { removeOldestQuery, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { StorageAdapter } from '@/device';
import { useSessionStore } from '@/session/session-store';

import { CACHE_LIFETIME_MS } from './query-client';

export const QUERY_CACHE_STORAGE_KEY = 'query-cache';

/** A query whose latest refetch failed still holds the last known data, so its status is not checked. */
function shouldDehydrateQuery({ state, meta }: Query): boolean {
  return state.data !== undefined && !meta?.isTransient && Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS;
}

/** The persister throttles its writes, so one can come after a sign-out has removed the cache. This drops it. */
function createSessionBoundStorage(storage: StorageAdapter, userId: string): StorageAdapter {
  return {
    getItem: storage.getItem,
    removeItem: storage.removeItem,
    async setItem(key, value) {
      const { status, user } = useSessionStore.getState();
      if (status === 'signed_in' && user?.id === userId) await storage.setItem(key, value);
    },
  };
}

/** Keeps the last known data across restarts. A query opts out with `meta: { isTransient: true }`. */
export function createPersistOptions(
  storage: StorageAdapter,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: createSessionBoundStorage(storage, userId),
      key: QUERY_CACHE_STORAGE_KEY,
      retry: removeOldestQuery,
    }),
    maxAge: CACHE_LIFETIME_MS,
    // Discards a cache that was written for another user.
    buster: userId,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  };
}
