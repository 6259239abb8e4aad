import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDevice } from '@/device';
import { useCurrentUser } from '@/session/session-store';

import type { EntryKind, QueueEntry } from '../entry-handlers';
import { getOfflineQueue, type OfflineQueue } from '../offline-queue';

export function useOfflineQueue(): OfflineQueue {
  return getOfflineQueue(useDevice(), useCurrentUser().id);
}

/** Returns the pending and refused entries of `kinds`, oldest first; only those of `groupId` when it is given. */
export function useQueuedEntries<Kind extends EntryKind>(kinds: readonly Kind[], groupId?: string): QueueEntry<Kind>[] {
  function isSelected(entry: QueueEntry): boolean {
    return kinds.some((kind) => kind === entry.kind) && (groupId === undefined || entry.groupId === groupId);
  }

  return useStore(
    useOfflineQueue().store,
    useShallow(({ entries }) => entries.filter(isSelected) as QueueEntry<Kind>[]),
  );
}

/** True while the queue waits to repeat an attempt that met a network or server error. */
export function useIsQueueStalled(): boolean {
  return useStore(useOfflineQueue().store, ({ retryAt }) => retryAt !== null);
}
