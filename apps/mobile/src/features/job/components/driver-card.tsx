import type { JobDriver } from '@longbed/api-client';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar, Card, Icon, IconButton, Row, Stack, StatusPill, Text, useIsNarrow } from '@/components';
import { useUnreadJobMessageCount } from '@/features/chat/hooks/use-unread-counts';
import { createStyles, spacing } from '@/theme';

import { ShareButton } from './share-button';

export function DriverCard({ jobId, driver }: { jobId: string; driver: JobDriver }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadJobMessageCount(jobId);
  const isNarrow = useIsNarrow();
  const rating = driver.ratingAverage?.toFixed(1);

  return (
    <Card style={styles.card}>
      {!isNarrow && <Avatar name={driver.firstName} />}
      <Stack isFlexible>
        <Row style={styles.wrappingRow}>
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
        <Row style={styles.wrappingRow}>
          <Text variant="caption" color="textSecondary" style={styles.name}>
            {driver.truck}
          </Text>
          <View style={styles.plate}>
            <Text variant="smallStrong" aria-label={`Plate ${driver.plate}`}>
              {driver.plate}
            </Text>
          </View>
        </Row>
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

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  wrappingRow: { flexWrap: 'wrap', columnGap: 6, rowGap: 2 },
  name: { flexShrink: 1 },
  plate: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: 4,
  },
}));
