import { listOpsJobsOptions } from '@longbed/api-client';
import { formatDayTime, joinDetails } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';

import { Card, JobStatusPill, LinkRow, QueryState, Skeleton, Stack, Text } from '@/components';
import { getJobPath } from '@/features/jobs/job-columns';
import { getPersonName } from '@/format';

const RECENT_JOB_COUNT = 5;

export function RecentJobsCard({ driverId }: { driverId: string }) {
  const query = useQuery(listOpsJobsOptions({ query: { personId: driverId, limit: RECENT_JOB_COUNT } }));

  return (
    <Card title="Recent jobs">
      <QueryState query={query} skeleton={<Skeleton height={44} rowCount={2} />}>
        {({ items }) => (
          <Stack gap={0}>
            {items.length === 0 && <Text tone="neutral">They haven’t had a job yet.</Text>}
            {items.map((job) => (
              <LinkRow
                key={job.id}
                to={getJobPath(job)}
                title={job.itemDescription}
                caption={joinDetails(
                  formatDayTime(job.createdAt),
                  job.customer.id === driverId ? 'as the customer' : `for ${getPersonName(job.customer)}`,
                )}
                trailing={<JobStatusPill job={job} />}
              />
            ))}
          </Stack>
        )}
      </QueryState>
    </Card>
  );
}
