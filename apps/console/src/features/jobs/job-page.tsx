import { getJobMoneyOptions, getOpsJobOptions, hasFailedPayment, type OpsJob } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { Banner, Card, Columns, DetailSkeleton, JobStatusPill, Page, QueryState, Skeleton, Stack } from '@/components';
import { formatReference } from '@/format';

import { ChatsCard } from './chats-card';
import { JobActions } from './job-actions';
import { JobMap } from './job-map';
import { RefundDialog, SettleDialog, WriteOffDialog } from './money-actions';
import { MoneyDetails } from './money-details';
import { OffersCard } from './offers-card';
import { PhotosCard } from './photos-card';
import { DetailsCard, PeopleCard, StopsCard } from './summary-cards';
import { ThreadsCard } from './threads-card';
import { TimelineCard } from './timeline-card';

// Pings and offers are not sent to ops, so the page polls while a truck is moving or a search runs.
const LIVE_REFETCH_INTERVAL_MS = 5_000;

function JobNotices({ job }: { job: OpsJob }) {
  return (
    <>
      {job.isLocationStale && (
        <Banner tone="warning">The driver’s location is stale. The map shows where they were last seen.</Banner>
      )}
      {hasFailedPayment(job) && (
        <Banner tone="warning">The customer’s card failed. The app is asking them for another one.</Banner>
      )}
    </>
  );
}

export function JobPage() {
  const { jobId = '' } = useParams();
  const path = { job_id: jobId };
  const jobQuery = useQuery({
    ...getOpsJobOptions({ path }),
    refetchInterval: ({ state }) =>
      state.data?.driverPosition || state.data?.status === 'searching' ? LIVE_REFETCH_INTERVAL_MS : false,
  });
  const moneyQuery = useQuery(getJobMoneyOptions({ path }));
  const { data: loadedJob } = jobQuery;
  const { data: money } = moneyQuery;

  return (
    <Page
      key={jobId}
      title={loadedJob?.itemDescription ?? 'Job'}
      breadcrumb={{ label: 'Jobs', to: '/jobs', current: formatReference(jobId) }}
      badge={loadedJob && <JobStatusPill job={loadedJob} />}
      actions={
        loadedJob && (
          <>
            <JobActions job={loadedJob} />
            {money?.canSettle && <SettleDialog job={loadedJob} money={money} />}
            {money?.canWriteOff && <WriteOffDialog job={loadedJob} money={money} />}
            {money && money.capturedCents > 0 && <RefundDialog job={loadedJob} money={money} />}
          </>
        )
      }
    >
      <QueryState query={jobQuery} skeleton={<DetailSkeleton />}>
        {(job) => (
          <>
            <JobNotices job={job} />
            <Columns>
              <Stack gap={20}>
                <JobMap job={job} />
                <PhotosCard photos={job.photos} />
                <PeopleCard job={job} />
                <ChatsCard jobId={jobId} timezone={job.timezone} />
                <OffersCard offers={job.offers} />
                <ThreadsCard jobId={jobId} />
              </Stack>
              <Stack gap={20}>
                <StopsCard job={job} />
                <TimelineCard job={job} />
                <Card title="Money">
                  <QueryState query={moneyQuery} skeleton={<Skeleton height={20} rowCount={4} />}>
                    {(jobMoney) => <MoneyDetails job={job} money={jobMoney} />}
                  </QueryState>
                </Card>
                <DetailsCard job={job} />
              </Stack>
            </Columns>
          </>
        )}
      </QueryState>
    </Page>
  );
}
