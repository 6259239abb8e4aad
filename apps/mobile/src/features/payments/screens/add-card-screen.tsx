import { Button, ErrorBanner, Screen, showToast } from '@/components';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { formatCard } from '../card-format';
import { CardFields } from '../components/card-fields';
import { useCardForm } from '../hooks/use-card-form';

export function AddCardScreen() {
  const { form, saveCard, isSaving, error } = useCardForm((card) => {
    showToast(`${formatCard(card)} added`, 'success');
    leaveScreen();
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title="Add a card"
      subtitle="Credit or debit"
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Save card" isLoading={isSaving} onPress={saveCard} />
        </>
      }
    >
      <CardFields form={form} />
    </Screen>
  );
}
