import { listJobMessages, listSupportMessages, type MessageNewEvent, type MessageResponse } from '@longbed/api-client';
import { infiniteQueryOptions } from '@tanstack/react-query';

import { queryClient } from '@/api/query-client';

/** A job's chat or a support thread. */
export type Conversation = Pick<MessageNewEvent, 'channel' | 'channelId'>;

/** Names a conversation's draft and its group in the offline queue. */
export function getConversationKey({ channel, channelId }: Conversation): string {
  return `chat:${channel}:${channelId}`;
}

/** Pages of messages, newest first. */
export function getMessagesOptions({ channel, channelId }: Conversation) {
  return infiniteQueryOptions({
    queryKey: ['messages', channel, channelId],
    async queryFn({ pageParam: cursor, signal }) {
      const options = { query: { cursor }, signal };
      const { data } = await (channel === 'job'
        ? listJobMessages({ path: { job_id: channelId }, ...options })
        : listSupportMessages({ path: { thread_id: channelId }, ...options }));
      return data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

function prependMessage<Data extends { pages: { items: MessageResponse[] }[] }>(
  data: Data,
  message: MessageResponse,
): Data {
  const pages = data.pages.map((page, pageIndex) => {
    const items = page.items.filter(({ id }) => id !== message.id);
    return { ...page, items: pageIndex === 0 ? [message, ...items] : items };
  });
  return { ...data, pages };
}

/** Adds a message to a cached conversation. The socket and the send's response both call this, in either order. */
export async function storeMessage(conversation: Conversation, message: MessageResponse): Promise<void> {
  const { queryKey } = getMessagesOptions(conversation);
  // A fetch in flight may have read the conversation before this message, and would overwrite it.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  // A job has one thread per driver, and only the server knows which of two threads is the current one.
  const cachedThreadId = queryClient.getQueryData(queryKey)?.pages[0]?.items[0]?.threadId ?? message.threadId;
  const isOtherThread = cachedThreadId !== message.threadId;
  if (!isOtherThread) queryClient.setQueryData(queryKey, (data) => data && prependMessage(data, message));
  if (wasFetching || isOtherThread) void queryClient.invalidateQueries({ queryKey });
}
