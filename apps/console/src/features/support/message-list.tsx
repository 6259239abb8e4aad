import type { MessageResponse } from '@longbed/api-client';

import { LocalTime, PhotoGallery, Text } from '@/components';

import styles from './message-list.module.css';

type MessageListProps = {
  messages: MessageResponse[];
  isOutgoing: (message: MessageResponse) => boolean;
  timezone?: string;
};

/** `messages` are oldest first. */
export function MessageList({ messages, isOutgoing, timezone }: MessageListProps) {
  return (
    <ol className={styles.messages}>
      {messages.map((message) => (
        <li key={message.id} data-outgoing={isOutgoing(message)}>
          {message.photos.length > 0 && (
            <PhotoGallery
              title={`Photos from ${message.senderFirstName}`}
              photos={message.photos.map((photo, index) => ({ ...photo, label: `Attached photo ${index + 1}` }))}
            />
          )}
          {message.body && <p>{message.body}</p>}
          <Text variant="caption">
            {message.senderFirstName && `${message.senderFirstName} · `}
            <LocalTime timestamp={message.sentAt} timezone={timezone} />
          </Text>
        </li>
      ))}
    </ol>
  );
}
