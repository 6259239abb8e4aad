import { listJobChatsOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import { Card, QueryState, Skeleton, Stack, Text } from '@/components';
import { MessageList } from '@/features/support/message-list';
import { getPersonName } from '@/format';

export function ChatsCard({ jobId, timezone }: { jobId: string; timezone: string }) {
  const query = useQuery({
    ...listJobChatsOptions({ path: { job_id: jobId } }),
    select: (chats) => chats.filter((chat) => chat.messages.length > 0),
  });

  return (
    <Card title="Chat">
      <QueryState query={query} skeleton={<Skeleton height={44} />}>
        {(chats) =>
          chats.length === 0 ? (
            <Text tone="neutral">The customer and the driver haven’t written to each other.</Text>
          ) : (
            chats.map(({ driver, messages }) => (
              <Stack key={driver.id} gap={8}>
                {chats.length > 1 && <Text variant="strong">With {getPersonName(driver)}</Text>}
                <MessageList
                  messages={messages}
                  timezone={timezone}
                  isOutgoing={(message) => message.senderId === driver.id}
                />
              </Stack>
            ))
          )
        }
      </QueryState>
    </Card>
  );
}
