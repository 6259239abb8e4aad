import { assignThread, closeThread, reopenThread, type OpsThreadResponse } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';

import { Avatar, Button, ErrorBanner, Pill, Row, Text, TextLink, TwoLineText } from '@/components';
import { formatContact, getPersonName } from '@/format';

import { AssigneeMenu } from './assignee-menu';
import styles from './support.module.css';
import { THREAD_STATUS_LOOKS, TOPIC_LABELS } from './thread-labels';

export function ThreadHeader({ thread }: { thread: OpsThreadResponse }) {
  const { user } = thread;
  const path = { thread_id: thread.id };
  const isClosed = thread.status === 'closed';
  const assignment = useMutation({
    mutationFn: (assigneeId: string | null) => assignThread({ path, body: { assigneeId } }),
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
          {TOPIC_LABELS[thread.topic]} · <TextLink to={`/jobs?personId=${user.id}`}>Their jobs</TextLink>
        </Text>
        <Row gap={8}>
          <AssigneeMenu thread={thread} isLoading={assignment.isPending} onSelect={assignment.mutate} />
          <Button isSmall isLoading={closure.isPending} onClick={() => closure.mutate()}>
            {isClosed ? 'Reopen' : 'Close'}
          </Button>
        </Row>
      </Row>
      <ErrorBanner error={assignment.error ?? closure.error} />
    </div>
  );
}
