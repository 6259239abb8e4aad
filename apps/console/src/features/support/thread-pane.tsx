import {
  assignThread,
  closeThread,
  getOpsThreadOptions,
  listOpsThreadMessagesInfiniteOptions,
  reopenThread,
  type OpsThreadResponse,
} from '@longbed/api-client';
import { joinDetails } from '@longbed/shared';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { Avatar, Button, ErrorBanner, Pill, QueryState, Row, Skeleton, Text, TwoLineText } from '@/components';
import { formatContact, getPersonName } from '@/format';
import { useAgent } from '@/session/agent-context';

import { LinkedJob } from './linked-job';
import { MessageList } from './message-list';
import { ReplyForm } from './reply-form';
import styles from './support.module.css';
import { THREAD_STATUS_LOOKS, TOPIC_LABELS } from './thread-labels';

function ThreadHeader({ thread }: { thread: OpsThreadResponse }) {
  const agent = useAgent();
  const { user, assignee } = thread;
  const path = { thread_id: thread.id };
  const isMine = assignee?.id === agent.id;
  const isClosed = thread.status === 'closed';
  const assignment = useMutation({
    mutationFn: () => assignThread({ path, body: { assigneeId: isMine ? null : agent.id } }),
  });
  const closure = useMutation({ mutationFn: () => (isClosed ? reopenThread({ path }) : closeThread({ path })) });

  return (
    <div className={styles.threadHeader}>
      <Row isSpread>
        <Row>
          <Avatar name={getPersonName(user)} />
          <TwoLineText title={<Text variant="strong">{getPersonName(user)}</Text>} caption={formatContact(user)} />
        </Row>
        <Pill {...THREAD_STATUS_LOOKS[thread.status]} />
      </Row>
      <Row isSpread canWrap gap={8}>
        <Text variant="caption">
          {joinDetails(TOPIC_LABELS[thread.topic], assignee ? `Assigned to ${getPersonName(assignee)}` : 'Unassigned')}
        </Text>
        <Row gap={8}>
          <Button isSmall isLoading={assignment.isPending} onClick={() => assignment.mutate()}>
            {isMine ? 'Unassign' : 'Assign to me'}
          </Button>
          <Button isSmall isLoading={closure.isPending} onClick={() => closure.mutate()}>
            {isClosed ? 'Reopen' : 'Close'}
          </Button>
        </Row>
      </Row>
      <ErrorBanner error={assignment.error ?? closure.error} />
    </div>
  );
}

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

  return (
    <>
      <section className={styles.thread} aria-label="Thread">
        <QueryState query={query} skeleton={<Skeleton height={96} rowCount={3} />}>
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
