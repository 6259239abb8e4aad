import { createJob, getQuoteJob, type JobResponse, type QuoteResponse } from '@longbed/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorCode, isServiceError } from '@/api/errors';
import { storeJob } from '@/api/job-cache';
import { invalidateOperations } from '@/api/query-client';
import { useDevice, type FilesAdapter } from '@/device';
import { uploadLocalPhoto } from '@/features/photos/upload-photo';

import { buildJobRequest, type BookingDraft } from '../draft';
import type { DraftStore } from '../draft-store';
import { useDraftStore } from './use-draft';
import { useFinishBooking } from './use-finish-booking';

export const CONFIRM_MUTATION_KEY = ['confirmBooking'];

type Confirmation = { quote: QuoteResponse; paymentMethodId: string };

/** The server deletes an upload that no job uses within 30 days, so an old draft's photos are uploaded again. */
async function createDraftJob(
  draft: BookingDraft,
  confirmation: Confirmation,
  files: FilesAdapter,
): Promise<JobResponse> {
  const body = buildJobRequest(draft, confirmation.quote.id, confirmation.paymentMethodId);
  try {
    return (await createJob({ body })).data;
  } catch (error) {
    if (getErrorCode(error) !== 'photo_not_found') throw error;
    await Promise.all(draft.photos.map((photo) => uploadLocalPhoto(photo, { files, purpose: 'item' })));
    return (await createJob({ body })).data;
  }
}

/** Returns the id of the draft's job. The server makes one job per quote, so repeating a Confirm is safe. */
async function sendConfirmation(store: DraftStore, confirmation: Confirmation, files: FilesAdapter): Promise<string> {
  const { quote } = confirmation;
  const earlierConfirmation = store.getState().pendingConfirmation;
  if (earlierConfirmation && earlierConfirmation.quoteId !== quote.id) {
    const { data } = await getQuoteJob({ path: { quote_id: earlierConfirmation.quoteId } });
    if (data.jobId) return data.jobId;
  }

  // The write is awaited, so that the app knows of the request even if it is killed while waiting for the response.
  await store.setState({ pendingConfirmation: { quoteId: quote.id, expiresAt: quote.expiresAt } });
  try {
    const job = await createDraftJob(store.getState(), confirmation, files);
    storeJob(job);
    return job.id;
  } catch (error) {
    // A refusal answers this request only. An earlier, unanswered one is still pending.
    if (!isServiceError(error)) store.setState({ pendingConfirmation: earlierConfirmation });
    throw error;
  }
}

export function useConfirmBooking() {
  const { haptics, files } = useDevice();
  const queryClient = useQueryClient();
  const store = useDraftStore();
  const finishBooking = useFinishBooking();

  const { mutate, isPending, error, reset } = useMutation({
    mutationKey: CONFIRM_MUTATION_KEY,
    mutationFn: (confirmation: Confirmation) => sendConfirmation(store, confirmation, files),
    onSuccess: (jobId) => finishBooking(jobId),
    onError: (confirmError) => {
      haptics.play('error');
      if (getErrorCode(confirmError) === 'unpaid_charge') void invalidateOperations('listJobs');
      if (getErrorCode(confirmError) === 'payment_method_not_found') void invalidateOperations('listPaymentMethods');
    },
  });

  function confirmBooking(confirmation: Confirmation, onQuoteExpired: () => void) {
    // The second tap of a double tap can arrive before the button re-renders as busy.
    if (queryClient.isMutating({ mutationKey: CONFIRM_MUTATION_KEY })) return;
    mutate(confirmation, {
      onError: (confirmError) => getErrorCode(confirmError) === 'quote_expired' && onQuoteExpired(),
    });
  }

  return { confirmBooking, isConfirming: isPending, error, clearError: reset };
}
