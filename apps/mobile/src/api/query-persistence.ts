import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { removeOldestQuery, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { StorageAdapter } from '@/device';

import { CACHE_LIFETIME_MS } from './query-client';

export const QUERY_CACHE_STORAGE_KEY = 'query-cache';

/** A query whose latest refetch failed still holds the last known data, so its status is not checked. */
function shouldDehydrateQuery({ state, meta }: Query): boolean {
  return state.data !== undefined && !meta?.isTransient && Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS;
}

/** Keeps the last known data across restarts. A query opts out with `meta: { isTransient: true }`. */
export function createPersistOptions(
  storage: StorageAdapter,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: QUERY_CACHE_STORAGE_KEY, retry: removeOldestQuery }),
    maxAge: CACHE_LIFETIME_MS,
    // Discards a cache that was written for another user.
    buster: userId,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  };
}
