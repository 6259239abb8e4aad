import type { CardSummary } from '@longbed/api-client';

import { Button, ErrorBanner, Screen, showToast } from '@/components';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { formatCard } from '../card-format';
import { CardFields } from '../components/card-fields';
import { useCardForm } from '../hooks/use-card-form';

export function AddCardScreen() {
  const { form, saveCard, isSaving, error } = useCardForm();
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  function handleSaved(card: CardSummary) {
    showToast(`${formatCard(card)} added`, 'success');
    leaveScreen();
  }

  return (
    <Screen
      title="Add a card"
      subtitle="Credit or debit"
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Save card" isLoading={isSaving} onPress={() => saveCard(handleSaved)} />
        </>
      }
    >
      <CardFields form={form} />
    </Screen>
  );
}
