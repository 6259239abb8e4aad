import type { JobDriver } from '@longbed/api-client';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Icon, IconButton, Row, Stack, StatusPill, Text, useIsNarrow } from '@/components';
import { useUnreadJobMessageCount } from '@/features/chat/hooks/use-unread-counts';
import { spacing } from '@/theme';

import { ShareButton } from './share-button';

export function DriverCard({ jobId, driver }: { jobId: string; driver: JobDriver }) {
  const navigation = useNavigation();
  const unreadCount = useUnreadJobMessageCount(jobId);
  const isNarrow = useIsNarrow();
  const rating = driver.ratingAverage?.toFixed(1);

  return (
    <Card style={styles.card}>
      {!isNarrow && <Avatar name={driver.firstName} />}
      <Stack isFlexible>
        <Row gap="xs" style={styles.nameRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {driver.firstName}
          </Text>
          {rating ? (
            <Row accessible aria-label={`Rated ${rating} out of 5`} gap="xs">
              <Icon name="star" size={14} color="warning" />
              <Text variant="bodyStrong">{rating}</Text>
            </Row>
          ) : (
            <StatusPill label="New" tone="info" />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {driver.truck} · <Text variant="captionStrong">{driver.plate.replaceAll(' ', '\u00A0')}</Text>
        </Text>
      </Stack>
      <Row gap="sm">
        <ShareButton jobId={jobId} />
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${driver.firstName}`}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('JobChat', { jobId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  nameRow: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
});
