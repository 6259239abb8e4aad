import { getOpsThreadOptions, listOpsThreadMessagesInfiniteOptions, type OpsThreadResponse } from '@longbed/api-client';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { Button, QueryState, Skeleton } from '@/components';

import { LinkedJob } from './linked-job';
import { MessageList } from './message-list';
import { ReplyForm } from './reply-form';
import styles from './support.module.css';
import { ThreadHeader } from './thread-header';

function ThreadMessages({ thread }: { thread: OpsThreadResponse }) {
  const query = useInfiniteQuery({
    ...listOpsThreadMessagesInfiniteOptions({ path: { thread_id: thread.id } }),
    initialPageParam: { path: { thread_id: thread.id } },
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items).reverse(),
  });

  return (
    <div className={styles.messageLog} role="log" aria-label="Messages" tabIndex={0}>
      <QueryState query={query} skeleton={<Skeleton height={48} rowCount={3} />}>
        {(messages) => <MessageList messages={messages} isOutgoing={({ senderId }) => senderId !== thread.user.id} />}
      </QueryState>
      {query.hasNextPage && (
        <Button isSmall variant="text" isLoading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
          Show earlier messages
        </Button>
      )}
    </div>
  );
}

export function ThreadPane({ threadId }: { threadId: string }) {
  const query = useQuery(getOpsThreadOptions({ path: { thread_id: threadId } }));
  const jobId = query.data?.jobId;
  const skeleton = (
    <div className={styles.threadSkeleton}>
      <Skeleton height={96} rowCount={3} />
    </div>
  );

  return (
    <>
      <section className={styles.thread} aria-label="Thread">
        <QueryState query={query} skeleton={skeleton}>
          {(thread) => (
            <>
              <ThreadHeader thread={thread} />
              <ThreadMessages thread={thread} />
              <ReplyForm threadId={threadId} />
            </>
          )}
        </QueryState>
      </section>
      {jobId && <LinkedJob jobId={jobId} />}
    </>
  );
}
