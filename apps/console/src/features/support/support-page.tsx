import { listOpsThreadsOptions, type OpsThreadSummary } from '@longbed/api-client';
import { joinDetails } from '@longbed/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { IoChatbubblesOutline, IoChevronBack } from 'react-icons/io5';
import { NavLink, useLocation, useParams } from 'react-router';

import {
  ButtonLink,
  ElapsedTime,
  EmptyState,
  IconTile,
  Page,
  PagedList,
  Row,
  SegmentedControl,
  SelectField,
  Text,
  useListParams,
} from '@/components';
import { getPersonName } from '@/format';

import styles from './support.module.css';
import { TOPIC_LABELS } from './thread-labels';
import { ThreadPane } from './thread-pane';

const STATUS_LABELS = { '': 'Waiting', answered: 'Answered', closed: 'Closed' };
const ASSIGNEE_LABELS = { '': 'Anyone’s', me: 'Mine', unassigned: 'Unassigned' };

function ThreadLink({ thread }: { thread: OpsThreadSummary }) {
  const { search, state } = useLocation();
  const { id, user, assignee, topic, status, statusChangedAt, lastMessagePreview } = thread;

  return (
    <NavLink className={styles.threadLink} to={{ pathname: `/support/${id}`, search }} state={state}>
      <Row isSpread>
        <Text variant="strong" isTruncated>
          {getPersonName(user)}
        </Text>
        <span className={styles.waitingTime} data-tone={status === 'waiting' ? 'accent' : 'neutral'}>
          <ElapsedTime since={statusChangedAt} />
        </span>
      </Row>
      <Text isTruncated>{lastMessagePreview}</Text>
      <Text variant="caption" isTruncated>
        {joinDetails(TOPIC_LABELS[topic], assignee ? getPersonName(assignee) : 'Unassigned')}
      </Text>
    </NavLink>
  );
}

function InboxLink() {
  const { search, state } = useLocation();
  return (
    <div className={styles.backLink}>
      <ButtonLink isSmall to={{ pathname: '/support', search }} state={state}>
        <IoChevronBack />
        Inbox
      </ButtonLink>
    </div>
  );
}

export function SupportPage() {
  const { threadId } = useParams();
  const { cursor, getOption, setFilter } = useListParams();
  const status = getOption('status', STATUS_LABELS) ?? '';
  const assignee = getOption('assignee', ASSIGNEE_LABELS) ?? '';
  const query = useQuery({
    ...listOpsThreadsOptions({ query: { status: status || 'waiting', assignee: assignee || 'anyone', cursor } }),
    placeholderData: keepPreviousData,
  });
  const actions = (
    <>
      {threadId && <InboxLink />}
      <div className={styles.filters}>
        <SegmentedControl
          label="Status"
          optionLabels={STATUS_LABELS}
          value={status}
          onChange={(value) => setFilter('status', value)}
        />
        <SelectField
          label="Assignee"
          isLabelHidden
          optionLabels={ASSIGNEE_LABELS}
          value={assignee}
          onChange={({ target }) => setFilter('assignee', target.value)}
        />
      </div>
    </>
  );

  return (
    <Page title="Support" actions={actions} isFullHeight>
      <div className={styles.panes}>
        <section className={styles.inbox} aria-label="Inbox">
          <PagedList
            query={query}
            emptyState={<EmptyState title="Nobody is waiting" message="New messages appear here as they arrive." />}
          >
            {(threads) => (
              <div className={styles.threadList}>
                {threads.map((thread) => (
                  <ThreadLink key={thread.id} thread={thread} />
                ))}
              </div>
            )}
          </PagedList>
        </section>
        {threadId ? (
          <ThreadPane key={threadId} threadId={threadId} />
        ) : (
          <div className={styles.placeholder}>
            <IconTile icon={IoChatbubblesOutline} tone="neutral" isLarge />
            <Text tone="neutral">Choose a thread to read and answer it.</Text>
          </div>
        )}
      </div>
    </Page>
  );
}
