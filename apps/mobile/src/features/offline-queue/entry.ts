import type { DeviceAdapters } from '@/device';

export type QueuedWrite<Payload> = {
  /** The idempotency key. Enqueuing an id that is already queued does nothing. */
  id: string;
  /** A refused entry blocks the later entries of its group, which is usually a job's id. */
  groupId: string;
  /** Stored as JSON, so it holds a file's URI and never its bytes. */
  payload: Payload;
};

export type StoredEntry<Kind extends string = string, Payload = unknown> = QueuedWrite<Payload> & {
  kind: Kind;
  /** The `code` of the refusal, or null while the entry is pending. */
  errorCode: string | null;
};

/** How one kind of entry reaches the server. It may run in a headless task, so it uses no component. */
export type EntryHandler<Payload> = {
  /** Makes the request and caches its response. It runs again after a lost response, so it must be idempotent. */
  send: (entry: QueuedWrite<Payload>, adapters: DeviceAdapters, userId: string) => Promise<void>;
  /** Runs once the entry has left the queue, whether it was sent or discarded. */
  release?: (entry: QueuedWrite<Payload>, adapters: DeviceAdapters) => Promise<void>;
};
