import { listPaymentMethodsOptions, type PaymentMethodResponse } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

/** Holds the card for one payment: the default card until another is selected. */
export function useCardSelection() {
  const cards = useQuery(listPaymentMethodsOptions()).data?.items ?? [];
  const [selectedId, setSelectedId] = useState<string>();

  return {
    selectedCard: cards.find(({ id }) => id === selectedId) ?? cards.find(({ isDefault }) => isDefault),
    selectCard: (card: PaymentMethodResponse) => setSelectedId(card.id),
  };
}
