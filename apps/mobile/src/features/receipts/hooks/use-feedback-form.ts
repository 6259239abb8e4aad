import { zodResolver } from '@hookform/resolvers/zod';
import { tipDriver, type JobResponse, type ReceiptResponse } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getErrorCode } from '@/api/errors';
import { invalidateOperations } from '@/api/query-client';
import { useCardSelection } from '@/features/payments/hooks/use-card-selection';

import { createFeedbackSchema, EMPTY_FEEDBACK, getTipCents, type Feedback } from '../feedback-schema';
import { useRating } from './use-rating';

const CARD_ERROR_CODES = new Set<string | undefined>(['payment_declined', 'payment_method_not_found']);

/** The rating is queued, so it survives a lost connection. The tip is sent at once, or not at all. */
export function useFeedbackForm(job: JobResponse, receipt: ReceiptResponse) {
  const form = useForm({
    resolver: zodResolver(createFeedbackSchema(receipt.tipOptions)),
    defaultValues: EMPTY_FEEDBACK,
  });
  const feedback = { ...EMPTY_FEEDBACK, ...useWatch({ control: form.control }) };
  const { rating, isRefused, saveRating } = useRating(job.id, receipt);
  const cardSelection = useCardSelection();
  // The tip goes on the card that paid for the job, until that card fails.
  const [needsCardChoice, setNeedsCardChoice] = useState(false);

  const submission = useMutation({
    async mutationFn(values: Feedback) {
      if (!rating && values.stars > 0) await saveRating({ stars: values.stars, comment: values.comment || null });
      const amountCents = getTipCents(values, receipt.tipOptions);
      if (amountCents === 0) return;
      const paymentMethodId = needsCardChoice ? cardSelection.selectedCard?.id : null;
      await tipDriver({ path: { job_id: job.id }, body: { amountCents, paymentMethodId } });
    },
    onError: (error) => setNeedsCardChoice((current) => current || CARD_ERROR_CODES.has(getErrorCode(error))),
    onSettled: () => void invalidateOperations('getJob', 'getReceipt', 'listJobs'),
  });

  return {
    control: form.control,
    rating,
    isRatingRefused: isRefused,
    hasNewRating: !rating && feedback.stars > 0,
    isTipCustom: receipt.tipOptions !== null && feedback.tipChoice === 'custom',
    hasUnsentComment: !rating && feedback.comment !== '' && !submission.isSuccess,
    tipCents: getTipCents(feedback, receipt.tipOptions),
    cardSelection: needsCardChoice ? cardSelection : undefined,
    submission,
    sendFeedback: form.handleSubmit((values) => submission.mutate(values)),
  };
}
