import type { JobSummary } from '@longbed/api-client';
import { formatDayTime } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorBanner, ItemCard, JobStatusPill, QueryState, SkeletonList } from '@/components';

function getStartTime({ scheduledFor, createdAt }: JobSummary): number {
  return Date.parse(scheduledFor ?? createdAt);
}

/** The jobs that have not ended, earliest first. */
export function OpenJobs({ query }: { query: UseQueryResult<{ items: JobSummary[] }, unknown> }) {
  if (!query.data && query.error) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  return (
    <QueryState query={query} skeleton={<SkeletonList rowCount={1} />}>
      {({ items }) =>
        [...items]
          .sort((first, second) => getStartTime(first) - getStartTime(second))
          .map((job) => <OpenJobCard key={job.id} job={job} />)
      }
    </QueryState>
  );
}

function OpenJobCard({ job }: { job: JobSummary }) {
  const navigation = useNavigation();
  const slot = job.status === 'scheduled' && job.scheduledFor;

  return (
    <ItemCard
      sizeTier={job.sizeTier}
      title={job.itemDescription}
      subtitle={slot ? formatDayTime(slot) : `To ${job.dropoff.label}`}
      trailing={<JobStatusPill status={job.status} />}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    />
  );
}
