import { getQuoteJobOptions } from '@longbed/api-client';
import { useIsMutating, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { toServerTime } from '@/api/server-clock';
import { useSignOutHandler } from '@/session/sign-out';

import type { BookingDraft } from '../draft';
import { CONFIRM_MUTATION_KEY } from '../hooks/use-confirm-booking';
import { useDraft, useDraftStore } from '../hooks/use-draft';
import { useFinishBooking } from '../hooks/use-finish-booking';

const POLL_INTERVAL_MS = 3000;
/** A request that arrived just before its quote expired has ended by this long after. */
const EXPIRY_GRACE_MS = 60_000;

function ConfirmationPoller({ quoteId, expiresAt }: NonNullable<BookingDraft['pendingConfirmation']>) {
  const store = useDraftStore();
  const finishBooking = useFinishBooking();
  const { data, dataUpdatedAt } = useQuery({
    ...getQuoteJobOptions({ path: { quote_id: quoteId } }),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { isTransient: true },
  });

  const applyResponse = useEffectEvent(() => {
    if (data?.jobId) finishBooking(data.jobId);
    else if (data && toServerTime(dataUpdatedAt) > Date.parse(expiresAt) + EXPIRY_GRACE_MS) {
      store.setState({ pendingConfirmation: null });
    }
  });
  useEffect(() => applyResponse(), [dataUpdatedAt]);

  return null;
}

/**
 * Finds out whether an unanswered Confirm created a job, also after a restart. It only reads: resending the request
 * could book a truck long after the user gave up. It also erases the draft at sign-out.
 */
export function BookingRecovery() {
  const store = useDraftStore();
  const pendingConfirmation = useDraft((draft) => draft.pendingConfirmation);
  const isConfirming = useIsMutating({ mutationKey: CONFIRM_MUTATION_KEY }) > 0;
  useSignOutHandler({ onSignOut: () => store.resetDraft({ pendingConfirmation: null }) });

  return pendingConfirmation && !isConfirming ? <ConfirmationPoller {...pendingConfirmation} /> : null;
}
