import { getJobOptions, type JobResponse } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { QueryState, Screen, Skeleton, SkeletonList, Stack } from '@/components';
import { useDevice } from '@/device';
import { CompleteAndPay } from '@/features/receipts/components/complete-and-pay';
import type { ScreenProps } from '@/navigation/routes';
import { radius } from '@/theme';

import { CancelledView } from '../components/cancelled-view';
import { OpenJobView } from '../components/open-job-view';
import { jobPhases, type JobPhase } from '../job-phase';

/** A driver becomes a no-show by sending nothing, so no event announces it. */
const TRACKING_REFETCH_INTERVAL_MS = 30_000;

function getRefetchInterval(job: JobResponse | undefined): number | false {
  return job && jobPhases[job.status] === 'tracking' ? TRACKING_REFETCH_INTERVAL_MS : false;
}

/** Plays a haptic when a driver accepts or delivers while the screen is open. */
function usePhaseHaptics(phase: JobPhase | undefined) {
  const { haptics } = useDevice();
  const previousPhase = useRef(phase);

  useEffect(() => {
    const hasChanged = previousPhase.current !== undefined && previousPhase.current !== phase;
    if (hasChanged && (phase === 'tracking' || phase === 'delivered')) haptics.play('success');
    previousPhase.current = phase;
  }, [haptics, phase]);
}

/** The customer's job. Its status decides the view. */
export function JobScreen({ route, navigation }: ScreenProps<'Job'>) {
  const { jobId } = route.params;
  const jobQuery = useQuery({
    ...getJobOptions({ path: { job_id: jobId } }),
    refetchInterval: (query) => getRefetchInterval(query.state.data),
  });
  const job = jobQuery.data;
  const phase = job && jobPhases[job.status];
  const isViewerDriver = job?.viewerRole === 'driver';

  usePhaseHaptics(phase);
  useEffect(() => {
    if (isViewerDriver) navigation.replace('ActiveJob', { jobId });
  }, [isViewerDriver, jobId, navigation]);

  if (!job || !phase || isViewerDriver) {
    return (
      <Screen title="Your haul">
        <QueryState query={jobQuery} skeleton={<JobSkeleton />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  if (phase === 'delivered') return <CompleteAndPay job={job} />;
  if (phase === 'cancelled') return <CancelledView job={job} />;
  return <OpenJobView job={job} phase={phase} fetchedAtMs={jobQuery.dataUpdatedAt} />;
}

function JobSkeleton() {
  return (
    <Stack gap="lg">
      <Skeleton height={280} borderRadius={radius.card} />
      <Skeleton width="60%" height={28} />
      <SkeletonList rowCount={2} />
    </Stack>
  );
}
