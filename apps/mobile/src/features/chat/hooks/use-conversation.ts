import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getServerNow } from '@/api/server-clock';
import { useDevice } from '@/device';
import { useOfflineQueue, useQueuedEntries } from '@/features/offline-queue/hooks/use-offline-queue';
import { useCurrentUser } from '@/session/session-store';

import { buildChatRows } from '../chat-rows';
import type { MessageContent } from '../draft-store';
import { getConversationKey, getMessagesOptions, type Conversation } from '../message-cache';
import { useMarkRead } from './use-mark-read';

/** A conversation's rows, and a send that goes through the offline queue. */
export function useConversation(conversation: Conversation, recipientId?: string) {
  const { createUuid } = useDevice();
  const userId = useCurrentUser().id;
  const groupId = getConversationKey(conversation);
  const queue = useOfflineQueue();
  const queuedEntries = useQueuedEntries(['chat_message'], groupId);
  const query = useInfiniteQuery(getMessagesOptions(conversation));
  const pages = query.data?.pages;
  const rows = useMemo(
    () => buildChatRows({ sentMessages: pages?.flatMap(({ items }) => items) ?? [], queuedEntries, userId }),
    [pages, queuedEntries, userId],
  );
  useMarkRead(rows.findLast(({ isOwn }) => !isOwn)?.id);

  /** Resolves once the message is stored on the device. */
  function sendMessage(content: MessageContent): Promise<void> {
    const payload = { ...conversation, ...content, recipientId, createdAt: new Date(getServerNow()).toISOString() };
    return queue.enqueue({ id: createUuid(), kind: 'chat_message', groupId, payload });
  }

  return { query, rows, sendMessage };
}
