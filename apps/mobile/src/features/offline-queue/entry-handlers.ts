import { chatMessageHandler } from '@/features/chat/chat-message-handler';
import {
  jobCompleteHandler,
  jobPhotoHandler,
  jobPhotoRemovalHandler,
  jobStartHandler,
} from '@/features/active-job/job-entries';
import { ratingHandler } from '@/features/receipts/rating-entry';

import type { EntryHandler, QueuedWrite, StoredEntry } from './entry';

/** Every kind of write that waits for a connection. The keys are stored on the device, so they are never renamed. */
export const entryHandlers = {
  chat_message: chatMessageHandler,
  job_photo: jobPhotoHandler,
  job_photo_removal: jobPhotoRemovalHandler,
  job_start: jobStartHandler,
  job_complete: jobCompleteHandler,
  rating: ratingHandler,
};

type EntryHandlers = typeof entryHandlers;

export type EntryKind = keyof EntryHandlers;

type PayloadOf<Kind extends EntryKind> = EntryHandlers[Kind] extends EntryHandler<infer Payload> ? Payload : never;

export type NewEntry = { [Kind in EntryKind]: QueuedWrite<PayloadOf<Kind>> & { kind: Kind } }[EntryKind];

export type QueueEntry<Kinds extends EntryKind = EntryKind> = {
  [Kind in Kinds]: StoredEntry<Kind, PayloadOf<Kind>>;
}[Kinds];
