import { createStore } from 'zustand';

import { getErrorCode, getErrorStatus, isRetryableError } from '@/api/errors';
import type { StorageAdapter } from '@/device';

import type { StoredEntry } from './entry';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** Stands in for the server's `code` when an entry fails on the device, or the refusal has no body. */
const UNSENDABLE_CODE = 'unsendable';

export type QueueState<Entry> = {
  /** False until the stored entries have been read. */
  isLoaded: boolean;
  /** Oldest first. */
  entries: Entry[];
  /** When the next attempt is due, by the device's clock; null unless the last attempt met a retryable error. */
  retryAt: number | null;
};

type Transform<Entry> = (entries: Entry[]) => Entry[];

type QueueOptions<Entry> = {
  storage: StorageAdapter;
  storageKey: string;
  /** Whether the queue's user is signed in. */
  isAuthorized: () => boolean;
  send: (entry: Entry) => Promise<void>;
  release: (entry: Entry) => Promise<void>;
  recordError: (error: Error) => void;
};

function findSendableEntry<Entry extends StoredEntry>(entries: Entry[]): Entry | undefined {
  const blockedGroupIds = new Set<string>();
  return entries.find(({ groupId, errorCode }) => {
    if (errorCode !== null) blockedGroupIds.add(groupId);
    return !blockedGroupIds.has(groupId);
  });
}

/** A durable FIFO of idempotent writes, sent one at a time. It owns no timer: its callers trigger each drain. */
export function createQueue<Entry extends StoredEntry>(options: QueueOptions<Entry>) {
  const { storage, storageKey, isAuthorized, send, release, recordError } = options;
  const store = createStore<QueueState<Entry>>(() => ({ isLoaded: false, entries: [], retryAt: null }));
  let lastUpdate: Promise<unknown> = Promise.resolve();
  let activeDrain: Promise<void> | null = null;
  let isDrainRequested = false;
  let failureCount = 0;
  let lastFailureAt = 0;

  function storeEntries(entries: Entry[]): Promise<void> {
    return entries.length > 0 ? storage.setItem(storageKey, JSON.stringify(entries)) : storage.removeItem(storageKey);
  }

  async function applyUpdate(transform: Transform<Entry>, saveEntries: typeof storeEntries): Promise<void> {
    if (!store.getState().isLoaded) {
      store.setState({ isLoaded: true, entries: JSON.parse((await storage.getItem(storageKey)) ?? '[]') });
    }
    const currentEntries = store.getState().entries;
    const entries = transform(currentEntries);
    if (entries === currentEntries) return;
    await saveEntries(entries);
    store.setState({ entries });
  }

  /** Updates run in call order, and reach the store only after storage has accepted them. */
  function updateEntries(transform: Transform<Entry>, saveEntries = storeEntries): Promise<void> {
    const update = lastUpdate.then(() => applyUpdate(transform, saveEntries));
    lastUpdate = update.catch(() => {});
    return update;
  }

  /** Applies a change even when storage refuses it, so that a full disk never keeps the queue at one entry. */
  function forceUpdate(transform: Transform<Entry>): Promise<void> {
    return updateEntries(transform, (entries) => storeEntries(entries).catch(recordError));
  }

  function load(): Promise<void> {
    return updateEntries((entries) => entries);
  }

  function setErrorCode(id: string, errorCode: string | null): Promise<void> {
    return forceUpdate((entries) => entries.map((entry) => (entry.id === id ? { ...entry, errorCode } : entry)));
  }

  async function removeEntries(isRemoved: (entry: Entry) => boolean): Promise<void> {
    let removedEntries: Entry[] = [];
    await forceUpdate((entries) => {
      removedEntries = entries.filter(isRemoved);
      return entries.filter((entry) => !isRemoved(entry));
    });
    await Promise.all(removedEntries.map((entry) => release(entry).catch(recordError)));
  }

  function scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    lastFailureAt = Date.now();
    store.setState({ retryAt: lastFailureAt + delayMs });
  }

  /** Returns false when the entry must wait, and every later entry with it. */
  async function sendEntry(entry: Entry): Promise<boolean> {
    try {
      await send(entry);
    } catch (error) {
      if (isRetryableError(error) || getErrorStatus(error) === 401) return false;
      if (getErrorStatus(error) === undefined) recordError(error as Error);
      await setErrorCode(entry.id, getErrorCode(error) ?? UNSENDABLE_CODE);
      return true;
    }
    await removeEntries(({ id }) => id === entry.id);
    return true;
  }

  async function sendEntries(): Promise<void> {
    await load();
    while (isAuthorized()) {
      const entry = findSendableEntry(store.getState().entries);
      if (entry && !(await sendEntry(entry))) return scheduleRetry();
      failureCount = 0;
      store.setState({ retryAt: null });
      if (!entry) return;
    }
  }

  async function runRequestedDrains(): Promise<void> {
    while (isDrainRequested) {
      isDrainRequested = false;
      await sendEntries().catch((error: Error) => {
        recordError(error);
        scheduleRetry();
      });
    }
    activeDrain = null;
  }

  /** Sends what can be sent, ignoring the backoff. Concurrent calls share one sender. Never rejects. */
  function drain(): Promise<void> {
    isDrainRequested = true;
    activeDrain ??= runRequestedDrains();
    return activeDrain;
  }

  return {
    store,
    load,
    drain,

    /** Drains, unless a drain is running or the backoff has not elapsed. */
    async drainIfDue(): Promise<void> {
      const now = Date.now();
      const wasClockSetBack = now < lastFailureAt;
      if (!activeDrain && ((store.getState().retryAt ?? 0) <= now || wasClockSetBack)) await drain();
    },

    /** Resolves once the entry is stored, and sends it afterwards. Rejects, queuing nothing, when storage fails. */
    async enqueue(entry: Entry): Promise<void> {
      await updateEntries((entries) => (entries.some(({ id }) => id === entry.id) ? entries : [...entries, entry]));
      void drain();
    },

    /** Sends a refused entry again from its position in the queue. */
    async retry(id: string): Promise<void> {
      await setErrorCode(id, null);
      void drain();
    },

    /** Removes the entries that match `isDiscarded`, which unblocks the rest of their groups. */
    async discard(isDiscarded: (entry: Entry) => boolean): Promise<void> {
      await removeEntries(isDiscarded);
      void drain();
    },
  };
}
