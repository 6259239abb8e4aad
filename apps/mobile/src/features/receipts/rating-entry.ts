import { createRating, type CreateRatingRequest } from '@longbed/api-client';

import { invalidateOperations } from '@/api/query-client';
import type { EntryHandler } from '@/features/offline-queue/entry';

/** A job has one rating, so the server treats a repeat as the first request. */
export const ratingHandler: EntryHandler<CreateRatingRequest> = {
  async send({ payload }) {
    await createRating({ body: payload });
    await invalidateOperations('getReceipt');
  },
};
