import { listOpsThreadsOptions } from '@longbed/api-client';
import { joinDetails } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';

import { Card, LinkRow, Pill, QueryState, Skeleton, Stack, Text } from '@/components';
import { THREAD_STATUS_LOOKS, TOPIC_LABELS } from '@/features/support/thread-labels';
import { getPersonName } from '@/format';

export function ThreadsCard({ jobId }: { jobId: string }) {
  const query = useQuery(listOpsThreadsOptions({ query: { jobId } }));

  return (
    <Card title="Support threads">
      <QueryState query={query} skeleton={<Skeleton height={44} />}>
        {({ items }) => (
          <Stack gap={0}>
            {items.length === 0 && <Text tone="neutral">Nobody has contacted support about this job.</Text>}
            {items.map((thread) => (
              <LinkRow
                key={thread.id}
                to={`/support/${thread.id}?status=${thread.status}`}
                title={joinDetails(getPersonName(thread.user), TOPIC_LABELS[thread.topic])}
                caption={thread.lastMessagePreview}
                trailing={<Pill {...THREAD_STATUS_LOOKS[thread.status]} />}
              />
            ))}
          </Stack>
        )}
      </QueryState>
    </Card>
  );
}
