import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { EmptyState, ErrorBanner, QueryState, Skeleton, Stack } from '@/components';
import { useTheme } from '@/theme';

import type { ChatRow } from '../chat-rows';
import { useConversation } from '../hooks/use-conversation';
import { getConversationKey, type Conversation } from '../message-cache';
import { Composer } from './composer';
import { MessageRow } from './message-row';

const STICK_TO_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

type ChatProps = {
  conversation: Conversation;
  /** The other party of a job chat. */
  recipientId?: string;
  emptyMessage?: string;
  quickReplies?: readonly string[];
  /** Scrolls with the messages, above the first one. */
  listHeader?: ReactNode;
  /** Shown above the composer. */
  notice?: ReactNode;
  isReadOnly?: boolean;
};

/** The messages and composer of a job chat or a support thread. It fills a `Screen` that does not scroll. */
export function Chat({
  conversation,
  recipientId,
  emptyMessage,
  quickReplies = [],
  listHeader,
  notice,
  isReadOnly = false,
}: ChatProps) {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const listHeightRef = useRef(0);
  const { query, rows, sendMessage } = useConversation(conversation, recipientId);
  const lastRow = rows.at(-1);
  const queuedRowId = lastRow?.state === 'sent' ? undefined : lastRow?.id;

  // The list follows new messages only near its end, but the user's own message is always brought into view.
  useEffect(() => {
    if (queuedRowId) listRef.current?.scrollToEnd();
  }, [queuedRowId]);

  // The keyboard shortens the list from below, which would hide the newest messages.
  function keepEndInView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < listHeightRef.current) listRef.current?.scrollToEnd({ animated: false });
    listHeightRef.current = layout.height;
  }

  function loadEarlierMessages() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Stack gap="sm" isFlexible>
      {rows.length > 0 && !query.data && <ErrorBanner error={query.error} onRetry={() => query.refetch()} />}
      <View style={styles.list} onLayout={keepEndInView}>
        {rows.length > 0 ? (
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <MessageRow row={item} />}
            maintainVisibleContentPosition={STICK_TO_BOTTOM}
            onStartReached={loadEarlierMessages}
            ListHeaderComponent={
              <>
                {listHeader}
                {query.isFetchingNextPage && <ActivityIndicator color={colors.textSecondary} />}
              </>
            }
            showsVerticalScrollIndicator={false}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
          />
        ) : (
          // It scrolls because the keyboard leaves little room, and a tap on it closes the keyboard.
          <ScrollView
            contentContainerStyle={styles.emptyContent}
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            <QueryState query={query} skeleton={<ChatSkeleton />}>
              {() => (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={isReadOnly ? 'No messages' : 'No messages yet'}
                  message={emptyMessage}
                />
              )}
            </QueryState>
          </ScrollView>
        )}
      </View>
      {notice}
      {!isReadOnly && (
        <Composer conversationKey={getConversationKey(conversation)} quickReplies={quickReplies} onSend={sendMessage} />
      )}
    </Stack>
  );
}

export function ChatSkeleton() {
  return (
    <Stack gap="md">
      <Skeleton width="64%" height={64} />
      <Stack align="flex-end">
        <Skeleton width="48%" height={42} />
      </Stack>
      <Skeleton width="56%" height={42} />
    </Stack>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, emptyContent: { flexGrow: 1 } });
