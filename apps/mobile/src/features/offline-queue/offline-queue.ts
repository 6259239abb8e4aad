import { createUserScope, isSignedInAs } from '@/session/user-scope';

import { createQueue } from './create-queue';
import type { EntryHandler } from './entry';
import { entryHandlers, type NewEntry, type QueueEntry } from './entry-handlers';

function getHandler({ kind }: QueueEntry): EntryHandler<unknown> {
  return entryHandlers[kind] as EntryHandler<unknown>;
}

/** Returns a user's queue. Its entries outlive the session, and are sent when that user next signs in. */
export const getOfflineQueue = createUserScope((adapters, userId) => {
  const queue = createQueue<QueueEntry>({
    storage: adapters.storage,
    storageKey: `offline-queue:${userId}`,
    isAuthorized: () => isSignedInAs(userId),
    send: (entry) => getHandler(entry).send(entry, adapters, userId),
    release: async (entry) => getHandler(entry).release?.(entry, adapters),
    recordError: adapters.crashReporter.recordError,
  });

  return { ...queue, enqueue: (entry: NewEntry) => queue.enqueue({ ...entry, errorCode: null }) };
});

export type OfflineQueue = ReturnType<typeof getOfflineQueue>;
