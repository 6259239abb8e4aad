import { zodResolver } from '@hookform/resolvers/zod';
import { addPaymentMethod, listPaymentMethodsOptions, type PaymentMethodResponse } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { isRetryableError } from '@/api/errors';
import { queryClient } from '@/api/query-client';

import { cardSchema, EMPTY_CARD, type CardOutput } from '../card-schema';
import { tokenizeCard } from '../tokenization';

function cacheCard(card: PaymentMethodResponse): void {
  queryClient.setQueryData(listPaymentMethodsOptions().queryKey, (page) => ({
    items: [...(page?.items ?? []).filter(({ id }) => id !== card.id), card],
    nextCursor: null,
  }));
}

export function useCardForm() {
  const form = useForm({ resolver: zodResolver(cardSchema), defaultValues: EMPTY_CARD, mode: 'onTouched' });
  // The server stores one card for each token, so a retry after a lost response reuses the token.
  const lastToken = useRef<{ detailsJson: string; token: string }>(undefined);

  const mutation = useMutation({
    // Drops the card number from the mutation cache when the form closes.
    gcTime: 0,
    // The second call of a double tap waits for the first, and so reuses its token.
    scope: { id: 'add-card' },
    async mutationFn(details: CardOutput) {
      const detailsJson = JSON.stringify(details);
      if (lastToken.current?.detailsJson !== detailsJson) {
        lastToken.current = { detailsJson, token: await tokenizeCard(details) };
      }
      const { data: card } = await addPaymentMethod({ body: { token: lastToken.current.token } });
      cacheCard(card);
      return card;
    },
    onError(error) {
      // The gateway answers a refused token the same way every time.
      if (!isRetryableError(error)) lastToken.current = undefined;
    },
  });

  return {
    form,
    saveCard: (onSaved: (card: PaymentMethodResponse) => void) =>
      form.handleSubmit((details) => mutation.mutate(details, { onSuccess: (card) => onSaved(card) }))(),
    resetForm() {
      form.reset();
      mutation.reset();
    },
    isSaving: mutation.isPending,
    error: mutation.error,
  };
}
