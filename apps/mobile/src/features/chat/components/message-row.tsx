import { formatTime, joinDetails } from '@longbed/shared';
import { View } from 'react-native';

import { getCodeMessage } from '@/api/errors';
import { Button, Row, Stack, Text } from '@/components';
import { useIsQueueStalled, useOfflineQueue } from '@/features/offline-queue/hooks/use-offline-queue';
import { PhotoGrid } from '@/features/photos/components/photo-grid';
import { createStyles, radius, spacing } from '@/theme';

import type { ChatRow } from '../chat-rows';

const SINGLE_PHOTO_HEIGHT = 168;
const PHOTO_HEIGHT = 96;
/** Refusals that a retry cannot change. */
const FINAL_ERROR_CODES = ['chat_closed', 'chat_recipient_changed'];

export function MessageRow({ row }: { row: ChatRow }) {
  const styles = useStyles();
  const { isOwn, senderName, body, photos, dayLabel, isRunEnd } = row;

  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={isRunEnd ? styles.runEnd : styles.runMiddle}>
      {dayLabel && (
        <Text variant="label" align="center" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      {photos.length > 0 && (
        <View style={photos.length === 1 ? styles.singlePhoto : styles.photos}>
          <PhotoGrid photos={photos} height={photos.length === 1 ? SINGLE_PHOTO_HEIGHT : PHOTO_HEIGHT} />
        </View>
      )}
      {body !== '' && (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
          <Text selectable aria-label={`${isOwn ? 'You' : senderName}: ${body}`} color={isOwn ? 'onAccent' : 'text'}>
            {body}
          </Text>
        </View>
      )}
      {isRunEnd && (row.state === 'failed' ? <FailureActions row={row} /> : <RunCaption row={row} />)}
    </Stack>
  );
}

function RunCaption({ row: { state, isOwn, senderName, time } }: { row: ChatRow }) {
  const pendingText = useIsQueueStalled() ? 'Sends when you’re back online' : 'Sending…';
  const queuedText = state === 'blocked' ? 'Waiting on the unsent message above' : pendingText;
  const sentText = isOwn ? formatTime(time) : joinDetails(senderName, formatTime(time));
  return (
    <Text variant="small" color="textSecondary">
      {state === 'sent' ? sentText : queuedText}
    </Text>
  );
}

function FailureActions({ row }: { row: ChatRow }) {
  const queue = useOfflineQueue();
  const canRetry = !FINAL_ERROR_CODES.includes(row.errorCode ?? '');
  return (
    <Stack align="flex-end">
      <Text
        variant="caption"
        color="danger"
        align="right"
        role="alert"
        aria-live="polite"
      >{`Not sent. ${getCodeMessage(row.errorCode)}`}</Text>
      <Row>
        <Button label="Remove" variant="text" onPress={() => queue.discard(({ id }) => id === row.id)} />
        {canRetry && <Button label="Retry" variant="text" onPress={() => queue.retry(row.id)} />}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  runMiddle: { paddingBottom: spacing.xs },
  runEnd: { paddingBottom: spacing.md },
  day: { alignSelf: 'stretch', paddingVertical: spacing.sm },
  singlePhoto: { width: '62%' },
  photos: { width: '82%' },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accent },
  otherBubble: {
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.card,
  },
}));
