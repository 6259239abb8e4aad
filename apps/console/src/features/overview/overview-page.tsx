import { getOpsOverviewOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import { Card, Columns, DetailSkeleton, Page, QueryState, Stack, Table, Text } from '@/components';
import { getJobPath, LIVE_JOB_COLUMNS } from '@/features/jobs/job-columns';

import { AttentionCard } from './attention-card';
import { DailyChart } from './daily-chart';
import { FleetMap } from './fleet-map';
import { FiguresSkeleton, TodayFigures } from './today-figures';

const OVERVIEW_REFETCH_INTERVAL_MS = 5_000;

export function OverviewPage() {
  const query = useQuery({ ...getOpsOverviewOptions(), refetchInterval: OVERVIEW_REFETCH_INTERVAL_MS });

  return (
    <Page title="Overview">
      <QueryState
        query={query}
        skeleton={
          <>
            <FiguresSkeleton />
            <DetailSkeleton hasTable />
          </>
        }
      >
        {({ drivers, jobs, attention }) => (
          <>
            <TodayFigures drivers={drivers} />
            <Columns hasTable>
              <Stack gap={20}>
                <FleetMap drivers={drivers} jobs={jobs} />
                {jobs.length > 0 ? (
                  <Table label="Live jobs" columns={LIVE_JOB_COLUMNS} items={jobs} getPath={getJobPath} />
                ) : (
                  <Card title="Live jobs">
                    <Text tone="neutral">No job is under way. New bookings appear here as they come in.</Text>
                  </Card>
                )}
              </Stack>
              <Stack gap={20}>
                <AttentionCard groups={attention} />
                <DailyChart />
              </Stack>
            </Columns>
          </>
        )}
      </QueryState>
    </Page>
  );
}
