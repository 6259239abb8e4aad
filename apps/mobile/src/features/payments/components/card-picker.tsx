import { listPaymentMethodsOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Icon, Pressable, Skeleton, Stack, Text } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { formatCard } from '../card-format';
import { CardSheet, type CardSelectionProps } from './card-sheet';

const ROW_HEIGHT = 52;

/** The row that names the card of a payment, and opens a sheet to choose or add another. */
export function CardPicker({ selectedCard, onSelect }: CardSelectionProps) {
  const styles = useStyles();
  const { isPending, data } = useQuery(listPaymentMethodsOptions());
  const [isOpen, setIsOpen] = useState(false);
  const emptyLabel = data ? 'Add a card' : 'Choose a card';

  return (
    <>
      {isPending ? (
        <Skeleton height={ROW_HEIGHT} />
      ) : (
        <Pressable onPress={() => setIsOpen(true)} style={styles.row}>
          <Icon name="card-outline" />
          <Stack isFlexible>
            <Text>{selectedCard ? formatCard(selectedCard) : emptyLabel}</Text>
          </Stack>
          {selectedCard ? (
            <Text variant="bodyStrong" color="link">
              Change
            </Text>
          ) : (
            <Icon name="add" color="link" />
          )}
        </Pressable>
      )}
      <CardSheet
        isVisible={isOpen}
        title="Pay with"
        selectedCard={selectedCard}
        onSelect={(card) => {
          setIsOpen(false);
          onSelect(card);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
}));
