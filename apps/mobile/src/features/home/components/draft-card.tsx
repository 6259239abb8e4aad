import { joinDetails } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, confirm, IconButton, IconTile, Pressable, RowText } from '@/components';
import { useDraft, useDraftStore } from '@/features/booking/hooks/use-draft';
import { spacing } from '@/theme';

export function DraftCard() {
  const navigation = useNavigation();
  const store = useDraftStore();
  const { pickup, dropoff, itemDescription } = useDraft();
  const stopText = dropoff ? `To ${dropoff.label}` : pickup && `From ${pickup.label}`;

  async function confirmDiscard() {
    const options = { confirmLabel: 'Discard', cancelLabel: 'Keep it', isDestructive: true };
    if (await confirm({ title: 'Discard this booking?', ...options })) store.resetDraft();
  }

  return (
    <Card style={styles.draftCard}>
      <Pressable onPress={() => navigation.navigate('NewJobWhere')} style={styles.draftSummary}>
        <IconTile name="create-outline" tone="accent" />
        <RowText title="Finish your booking" subtitle={joinDetails(itemDescription.trim(), stopText)} />
      </Pressable>
      <IconButton
        icon="close"
        label="Discard this booking"
        variant="plain"
        color="textSecondary"
        onPress={confirmDiscard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  draftCard: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.sm },
  draftSummary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: 14,
  },
});
