import { listPaymentMethodsOptions, type PaymentMethodResponse } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  ErrorBanner,
  Icon,
  IconTile,
  ModalSheet,
  QueryState,
  Row,
  RowText,
  SelectableCard,
  SkeletonList,
  Stack,
} from '@/components';

import { describeExpiry, formatCard } from '../card-format';
import { useCardForm } from '../hooks/use-card-form';
import { CardFields } from './card-fields';

export type CardSelectionProps = {
  selectedCard: PaymentMethodResponse | undefined;
  onSelect: (card: PaymentMethodResponse) => void;
};

type CardSheetProps = CardSelectionProps & {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Shown below the saved cards. */
  children?: ReactNode;
};

/**
 * Chooses a saved card or adds one, without leaving the screen. A new card is selected once it is saved.
 * It stays mounted while hidden, so a half-typed card survives Android's back button and a tap on the scrim.
 */
export function CardSheet({ isVisible, title, message, selectedCard, onSelect, onClose, children }: CardSheetProps) {
  const cardsQuery = useQuery(listPaymentMethodsOptions());
  const [hasChosenToAdd, setHasChosenToAdd] = useState(false);
  const { form, saveCard, resetForm, isSaving, error } = useCardForm();
  const hasNoCard = cardsQuery.data?.items.length === 0;

  function closeForm() {
    resetForm();
    setHasChosenToAdd(false);
  }

  function cancelForm() {
    closeForm();
    if (hasNoCard) onClose();
  }

  function handleSaved(card: PaymentMethodResponse) {
    closeForm();
    onSelect(card);
  }

  if (hasChosenToAdd || hasNoCard || isSaving) {
    const footer = (
      <>
        <ErrorBanner error={error} />
        <Row gap="sm">
          <Button label="Cancel" variant="outline" disabled={isSaving} onPress={cancelForm} />
          <Button label="Save card" isLoading={isSaving} onPress={() => saveCard(handleSaved)} style={styles.save} />
        </Row>
      </>
    );
    return (
      <ModalSheet isVisible={isVisible} title="Add a card" footer={footer} onClose={onClose}>
        <CardFields form={form} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet isVisible={isVisible} title={title} message={message} onClose={onClose}>
      <QueryState query={cardsQuery} skeleton={<SkeletonList rowCount={2} />}>
        {({ items }) => (
          <Stack gap="sm" role="radiogroup" aria-label="Saved cards">
            {items.map((card) => (
              <SelectableCard key={card.id} isSelected={card.id === selectedCard?.id} onPress={() => onSelect(card)}>
                <Row gap="md">
                  <IconTile name="card-outline" />
                  <RowText title={formatCard(card)} subtitle={describeExpiry(card)} />
                  {card.id === selectedCard?.id && <Icon name="checkmark-circle" size={22} color="accentText" />}
                </Row>
              </SelectableCard>
            ))}
          </Stack>
        )}
      </QueryState>
      <Button label="Add a card" variant="outline" icon="add" onPress={() => setHasChosenToAdd(true)} />
      {children}
      <Button label="Close" variant="text" onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
