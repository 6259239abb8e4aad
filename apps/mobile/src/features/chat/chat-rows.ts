import type { MessageResponse } from '@longbed/api-client';
import { formatDay } from '@longbed/shared';

import type { StoredEntry } from '@/features/offline-queue/entry';
import { toDisplayPhotos, type DisplayPhoto } from '@/features/photos/local-photo';

import type { OutgoingMessage } from './chat-message-handler';

type ChatMessage = {
  id: string;
  isOwn: boolean;
  senderName: string;
  body: string;
  photos: DisplayPhoto[];
  time: string;
  /** A `blocked` message is queued behind a failed one. */
  state: 'sent' | 'pending' | 'blocked' | 'failed';
  errorCode?: string;
};

export type ChatRow = ChatMessage & {
  /** Set on the first message of each day. */
  dayLabel?: string;
  /** The last of a run of messages, which shows the run's time or state. */
  isRunEnd: boolean;
};

const MAX_RUN_GAP_MS = 2 * 60 * 1000;

function continuesRun(message: ChatMessage, nextMessage: ChatMessage | undefined): boolean {
  return (
    nextMessage !== undefined &&
    message.state !== 'failed' &&
    message.state === nextMessage.state &&
    message.isOwn === nextMessage.isOwn &&
    message.senderName === nextMessage.senderName &&
    Date.parse(nextMessage.time) - Date.parse(message.time) <= MAX_RUN_GAP_MS
  );
}

function getWaitingState(earlierEntries: StoredEntry[]): ChatMessage['state'] {
  return earlierEntries.some(({ errorCode }) => errorCode !== null) ? 'blocked' : 'pending';
}

type ChatSources = {
  sentMessages: MessageResponse[];
  queuedEntries: StoredEntry<string, OutgoingMessage>[];
  userId: string;
};

/** Returns the sent messages, oldest first, and then the queued ones that the server has not confirmed. */
export function buildChatRows({ sentMessages, queuedEntries, userId }: ChatSources): ChatRow[] {
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  const messages = [
    ...[...sentMessages]
      .sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt))
      .reverse()
      .map(({ id, senderId, senderFirstName, body, photos, sentAt }): ChatMessage => ({
        id,
        isOwn: senderId === userId,
        senderName: senderFirstName,
        body,
        photos: toDisplayPhotos(photos),
        time: sentAt,
        state: 'sent',
      })),
    ...queuedEntries
      .filter(({ id }) => !sentIds.has(id))
      .map(({ id, payload, errorCode }, index, entries): ChatMessage => ({
        id,
        isOwn: true,
        senderName: '',
        body: payload.body,
        photos: payload.photos,
        time: payload.createdAt,
        state: errorCode === null ? getWaitingState(entries.slice(0, index)) : 'failed',
        errorCode: errorCode ?? undefined,
      })),
  ];
  const days = messages.map(({ time }) => formatDay(time));
  return messages.map((message, index) => ({
    ...message,
    dayLabel: days[index] === days[index - 1] ? undefined : days[index],
    isRunEnd: !continuesRun(message, messages[index + 1]),
  }));
}
