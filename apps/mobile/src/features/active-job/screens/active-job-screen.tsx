import { getJobOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getErrorStatus } from '@/api/errors';
import { EmptyState, ErrorState, Screen, SkeletonList } from '@/components';
import { isActiveStatus } from '@/features/driver/driver-state';
import { useDriverState } from '@/features/driver/hooks/use-driver';
import { useOfflineQueue } from '@/features/offline-queue/hooks/use-offline-queue';
import type { ScreenProps } from '@/navigation/routes';

import { JobSummary } from '../components/job-summary';
import { OtherPhoneView } from '../components/other-phone-view';
import { StopView } from '../components/stop-view';
import { useJobInProgress } from '../hooks/use-job-in-progress';

/** It reads the stored job and the queue, so it opens at the right step without a signal. */
export function ActiveJobScreen({ route }: ScreenProps<'ActiveJob'>) {
  const { jobId } = route.params;
  const isQueueLoaded = useStore(useOfflineQueue().store, ({ isLoaded }) => isLoaded);
  const isDriverLoaded = useDriverState(({ isLoaded }) => isLoaded);
  const assignment = useDriverState((state) => state.assignment);
  const config = useDriverState((state) => state.config);
  const progress = useJobInProgress();

  if (!isQueueLoaded || !isDriverLoaded) return <LoadingView />;
  if (assignment?.job.id !== jobId) return <FetchedJobView jobId={jobId} />;
  if (!progress) return <JobSummary job={assignment.job} isReleased={assignment.isReleased} />;
  return config ? <StopView key={jobId} progress={progress} config={config} /> : <LoadingView />;
}

function LoadingView() {
  return (
    <Screen title="Your haul">
      <SkeletonList rowCount={3} />
    </Screen>
  );
}

/** A job that the phone does not hold, such as an earlier one opened from a notification. */
function FetchedJobView({ jobId }: { jobId: string }) {
  const { data: job, error, refetch } = useQuery(getJobOptions({ path: { job_id: jobId } }));
  const hasJobOnOtherPhone = useDriverState(({ otherSession }) => otherSession === 'on_job');
  const isReassigned = getErrorStatus(error) === 404;

  if (job && !isActiveStatus(job.status)) return <JobSummary job={job} isReleased={false} />;
  if (hasJobOnOtherPhone && !isReassigned) return <OtherPhoneView />;
  // An active job is about to arrive with the driver's state.
  if (!error) return <LoadingView />;
  return (
    <Screen title="Your haul">
      {isReassigned ? (
        <EmptyState title="This haul is no longer yours" message="It was reassigned to another driver." />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
