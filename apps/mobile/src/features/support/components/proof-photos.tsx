import type { SupportThreadResponse } from '@longbed/api-client';
import { StyleSheet, View } from 'react-native';

import { PhotoStrip } from '@/features/photos/components/photo-strip';
import { toDisplayPhotos } from '@/features/photos/local-photo';
import { spacing } from '@/theme';

/** The haul's pickup and delivery photos. Renders only for a damage report. */
export function ProofPhotos({ thread: { job, topic } }: { thread: SupportThreadResponse }) {
  const photos = job?.photos.filter(({ purpose }) => purpose !== 'item') ?? [];
  if (topic !== 'damage' || photos.length === 0) return null;

  return (
    <View style={styles.photos}>
      <PhotoStrip label="Pickup and delivery photos" photos={toDisplayPhotos(photos)} />
    </View>
  );
}

const styles = StyleSheet.create({ photos: { paddingBottom: spacing.sm } });
