import { createQuote, type CreateQuoteRequest } from '@longbed/api-client';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useHasPassed } from '@/api/use-countdown';

import { useDraft, useDraftStore } from './use-draft';

/**
 * Keeps an unexpired quote for `request`. It is stored in the draft, so its price holds across Back and a restart.
 * `isPaused` postpones a requote, as while a Confirm is under way.
 */
export function useQuote(request: CreateQuoteRequest, isPaused: boolean) {
  const store = useDraftStore();
  const isFocused = useIsFocused();
  const requestKey = JSON.stringify(request);
  const lockedQuote = useDraft((draft) => (draft.lockedQuote?.requestKey === requestKey ? draft.lockedQuote : null));
  const hasExpired = useHasPassed(lockedQuote ? Date.parse(lockedQuote.quote.expiresAt) : undefined);

  const { mutate, isPending, error } = useMutation({ mutationFn: () => createQuote({ body: request }) });

  function renewQuote() {
    const previousPriceCents = lockedQuote?.quote.priceCents ?? null;
    // A callback of mutate is dropped after unmount, so a late response cannot write to a newer draft.
    mutate(undefined, {
      onSuccess: ({ data: quote }) => store.setState({ lockedQuote: { requestKey, quote, previousPriceCents } }),
    });
  }

  const needsQuote = (!lockedQuote || hasExpired) && isFocused && !isPaused;
  const renewQuoteOnce = useEffectEvent(renewQuote);
  useEffect(() => {
    if (needsQuote) renewQuoteOnce();
  }, [needsQuote, requestKey, lockedQuote]);

  return {
    quote: lockedQuote?.quote,
    previousPriceCents: lockedQuote?.previousPriceCents ?? null,
    isValid: lockedQuote !== null && !hasExpired && !isPending && !error,
    error,
    renewQuote,
  };
}
