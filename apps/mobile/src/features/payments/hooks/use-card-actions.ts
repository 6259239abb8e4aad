import {
  removePaymentMethodMutation,
  setDefaultPaymentMethodMutation,
  type PaymentMethodResponse,
} from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';

import { invalidateOperations } from '@/api/query-client';
import { confirm, showActionSheet, showErrorToast } from '@/components';

import { describeExpiry, formatCard } from '../card-format';

const mutationHandlers = {
  onError: (error: unknown) => showErrorToast(error),
  onSettled: () => invalidateOperations('listPaymentMethods'),
};

/** Returns a function that offers what can be done with a saved card. */
export function useCardActions(): (card: PaymentMethodResponse) => void {
  const defaultChange = useMutation({ ...setDefaultPaymentMethodMutation(), ...mutationHandlers });
  const removal = useMutation({ ...removePaymentMethodMutation(), ...mutationHandlers });

  async function confirmRemoval(card: PaymentMethodResponse) {
    const isConfirmed = await confirm({
      title: `Remove ${formatCard(card)}?`,
      message: 'You can add it again any time.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path: { method_id: card.id } });
  }

  return (card) => {
    const defaultAction = {
      label: 'Make default',
      icon: 'checkmark-circle-outline' as const,
      onPress: () => defaultChange.mutate({ path: { method_id: card.id } }),
    };
    showActionSheet({
      title: formatCard(card),
      message: describeExpiry(card),
      actions: [
        ...(card.isDefault ? [] : [defaultAction]),
        { label: 'Remove card', icon: 'trash-outline', isDestructive: true, onPress: () => confirmRemoval(card) },
      ],
    });
  };
}
