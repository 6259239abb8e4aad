import type { JobSummary } from '@longbed/api-client';
import { formatDayTime, joinDetails } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  Card,
  confirm,
  GlowCard,
  IconButton,
  IconTile,
  ItemCard,
  JobStatusPill,
  Pressable,
  Row,
  RowText,
  TruckIllustration,
} from '@/components';
import { useDraft, useDraftStore } from '@/features/booking/hooks/use-draft';
import { spacing } from '@/theme';

export function OpenJobCard({ job }: { job: JobSummary }) {
  const navigation = useNavigation();
  const slot = job.status === 'scheduled' && job.scheduledFor;

  return (
    <ItemCard
      sizeTier={job.sizeTier}
      title={job.itemDescription}
      subtitle={slot ? formatDayTime(slot) : `To ${job.dropoff.label}`}
      trailing={<JobStatusPill status={job.status} />}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    />
  );
}

export function FirstHaulCard() {
  const navigation = useNavigation();

  return (
    <GlowCard onPress={() => navigation.navigate('NewJobWhere')}>
      <Row gap="md">
        <RowText title="Book your first haul" subtitle="See a fixed price first, then watch your truck arrive." />
        <TruckIllustration load="large" width={104} />
      </Row>
    </GlowCard>
  );
}

export function DraftCard() {
  const navigation = useNavigation();
  const store = useDraftStore();
  const { pickup, dropoff, itemDescription } = useDraft();
  const stopText = dropoff ? `To ${dropoff.label}` : pickup && `From ${pickup.label}`;

  async function askToDiscard() {
    const options = { confirmLabel: 'Discard', cancelLabel: 'Keep it', isDestructive: true };
    if (await confirm({ title: 'Discard this booking?', ...options })) store.restart();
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
        onPress={askToDiscard}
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
