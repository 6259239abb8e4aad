import { getOpsJobOptions } from '@longbed/api-client';
import { formatMoney } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';

import { ButtonLink, Card, FactList, JobStatusPill, QueryState, Skeleton, Text } from '@/components';
import { getJobPath } from '@/features/jobs/job-columns';
import { PhotoGroups } from '@/features/jobs/photos-card';
import { StopList } from '@/features/jobs/summary-cards';
import { formatInTimezone, getPersonName } from '@/format';

import styles from './support.module.css';

export function LinkedJob({ jobId }: { jobId: string }) {
  const query = useQuery(getOpsJobOptions({ path: { job_id: jobId } }));

  return (
    <div className={styles.linkedJob}>
      <Card title="Linked job" action={query.data && <JobStatusPill job={query.data} />}>
        <QueryState query={query} skeleton={<Skeleton height={72} rowCount={3} />}>
          {(job) => (
            <>
              <Text variant="heading">{job.itemDescription}</Text>
              <StopList job={job} />
              <FactList
                facts={[
                  { label: 'Booked', value: formatInTimezone(job.createdAt, job.timezone) },
                  { label: 'Customer', value: getPersonName(job.customer) },
                  job.driver && { label: 'Driver', value: getPersonName(job.driver) },
                  { label: 'Price', value: formatMoney(job.chargeCents ?? job.fareCents) },
                ]}
              />
              <ButtonLink isSmall to={getJobPath(job)}>
                Open job
              </ButtonLink>
              <PhotoGroups photos={job.photos} />
            </>
          )}
        </QueryState>
      </Card>
    </div>
  );
}
