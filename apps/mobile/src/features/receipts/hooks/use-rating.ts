import type { RatingResponse, ReceiptResponse } from '@longbed/api-client';

import { useOfflineQueue, useQueuedEntries } from '@/features/offline-queue/hooks/use-offline-queue';

/** Returns the job's rating, which may still be waiting in the offline queue, and a function that queues one. */
export function useRating(jobId: string, receipt: ReceiptResponse | undefined) {
  const queue = useOfflineQueue();
  const entryId = `rating:${jobId}`;
  const [entry] = useQueuedEntries(['rating'], entryId);
  const queuedRating = entry?.errorCode === null && { ...entry.payload, comment: entry.payload.comment ?? null };

  async function saveRating({ stars, comment }: RatingResponse) {
    // A refused rating stays in the queue and would block this one.
    await queue.discard(({ id }) => id === entryId);
    await queue.enqueue({ id: entryId, kind: 'rating', groupId: entryId, payload: { jobId, stars, comment } });
  }

  return {
    rating: receipt?.rating ?? (queuedRating || null),
    isRefused: !receipt?.rating && Boolean(entry?.errorCode),
    saveRating,
  };
}
