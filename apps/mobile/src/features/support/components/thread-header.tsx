import type { SupportThreadResponse } from '@longbed/api-client';
import { formatDate } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { Card, ItemCard, ListRow, Stack, StatusPill } from '@/components';
import { PhotoStrip } from '@/features/photos/components/photo-strip';
import { toDisplayPhotos } from '@/features/photos/local-photo';

import { threadStatusPills, topics } from '../topics';

/** What the thread is about. A damage report also shows the haul's pickup and delivery photos. */
export function ThreadHeader({ thread: { job, topic, status, createdAt } }: { thread: SupportThreadResponse }) {
  const { title, icon } = topics[topic];
  const statusPill = <StatusPill {...threadStatusPills[status]} />;

  if (!job) {
    return (
      <Card style={styles.topicCard}>
        <ListRow icon={icon} title={title} subtitle={`Started ${formatDate(createdAt)}`} trailing={statusPill} />
      </Card>
    );
  }

  const proofPhotos = job.photos.filter(({ purpose }) => purpose !== 'item');
  return (
    <Stack gap="sm">
      <ItemCard
        sizeTier={job.sizeTier}
        title={job.itemDescription}
        subtitle={formatDate(job.createdAt)}
        trailing={statusPill}
      />
      {topic === 'damage' && proofPhotos.length > 0 && (
        <PhotoStrip label="Pickup and delivery photos" photos={toDisplayPhotos(proofPhotos)} tileStyle={styles.photo} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  topicCard: { paddingVertical: 0 },
  photo: { width: 56, height: 56, flexShrink: 1 },
});
