import type { SupportThreadSummary } from '@longbed/api-client';
import { formatDate } from '@longbed/shared';

import { Card, CountBadge, IconTile, Row, Stack, StatusPill, Text, useIsNarrow } from '@/components';

import { threadStatusPills, topics } from '../topics';

type ThreadCardProps = { thread: SupportThreadSummary; unreadCount: number; onPress: () => void };

export function ThreadCard({ thread, unreadCount, onPress }: ThreadCardProps) {
  const { title, icon } = topics[thread.topic];
  const isNarrow = useIsNarrow();
  const isUnread = unreadCount > 0;

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={isUnread ? `${title}, ${thread.lastMessagePreview}, ${unreadCount} unread` : undefined}
    >
      <Row gap="md" align="flex-start">
        {!isNarrow && <IconTile name={icon} tone={isUnread ? 'accent' : undefined} />}
        <Stack isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'text' : 'textSecondary'} numberOfLines={2}>
            {thread.lastMessagePreview}
          </Text>
        </Stack>
        <Stack gap="xs" align="flex-end">
          <Text variant="small" color="textSecondary">
            {formatDate(thread.lastMessageAt)}
          </Text>
          {isUnread ? <CountBadge count={unreadCount} isSolid /> : <StatusPill {...threadStatusPills[thread.status]} />}
        </Stack>
      </Row>
    </Card>
  );
}
