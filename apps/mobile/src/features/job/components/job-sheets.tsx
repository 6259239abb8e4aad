import type { JobResponse } from '@longbed/api-client';
import { formatDay, formatPrice, formatTime } from '@longbed/shared';

import {
  Banner,
  Button,
  EmptyState,
  JobStatusPill,
  ProgressBar,
  Stack,
  StepProgress,
  type MapSheetContent,
} from '@/components';
import { PaymentPrompt } from '@/features/payments/components/payment-prompt';

import type { JobActions } from '../hooks/use-job-actions';
import type { TrackingStore } from '../tracking-store';
import { ArrivalSummary } from './arrival-summary';
import { CancelButton } from './cancel-button';
import { DriverCard } from './driver-card';
import { JobInstructions, JobItem, JobPhotos, JobStops, SheetHeading } from './job-details';
import { JobTimeline } from './job-timeline';

const TRACKING_STEPS = ['Matched', 'On the way', 'Loaded', 'Delivered'];

export type SheetInput = {
  job: JobResponse;
  actions: JobActions;
  tracking: TrackingStore;
  isDriverReplaceable: boolean;
};

export function buildScheduledSheet({ job, actions }: SheetInput): MapSheetContent {
  const slot = job.scheduledFor ?? job.createdAt;
  const searchStart = job.deadlineAt ? `at ${formatTime(job.deadlineAt)}` : 'an hour ahead';

  return {
    children: (
      <>
        <Stack gap="xs" align="flex-start">
          <JobStatusPill status={job.status} />
          <SheetHeading
            title={`${formatDay(slot)} at ${formatTime(slot)}`}
            subtitle={`We start finding your driver ${searchStart}.`}
          />
        </Stack>
        <PaymentPrompt job={job} />
        <JobItem job={job} />
        <JobStops job={job} />
      </>
    ),
    expandedContent: <JobInstructions job={job} />,
    footer: <CancelButton job={job} actions={actions} />,
  };
}

export function buildMatchingSheet({ job, actions }: SheetInput): MapSheetContent {
  const subtitle = job.scheduledFor
    ? `Asking the nearest trucks about your ${formatTime(job.scheduledFor)} pickup.`
    : 'Asking the nearest trucks, one at a time.';

  return {
    children: (
      <>
        <SheetHeading title="Finding your driver" subtitle={subtitle} />
        <ProgressBar label="Searching" />
        <JobStops job={job} />
      </>
    ),
    expandedContent: (
      <>
        <JobItem job={job} />
        <JobInstructions job={job} />
      </>
    ),
    footer: <CancelButton job={job} actions={actions} />,
  };
}

export function buildUnmatchedSheet({ job, actions }: SheetInput): MapSheetContent {
  return {
    children: (
      <EmptyState
        title="No driver yet"
        message={`Trucks nearby are busy. We can keep looking at the same ${formatPrice(job.fareCents)} price.`}
      />
    ),
    footer: (
      <>
        <Button
          label="Keep Waiting"
          isLoading={actions.pendingAction === 'keepWaiting'}
          onPress={() => actions.run('keepWaiting')}
        />
        <CancelButton job={job} actions={actions} />
      </>
    ),
  };
}

export function buildTrackingSheet({ job, actions, tracking, isDriverReplaceable }: SheetInput): MapSheetContent {
  const isLoaded = job.status === 'loaded';

  return {
    children: (
      <>
        <ArrivalSummary job={job} tracking={tracking} />
        <StepProgress steps={TRACKING_STEPS} currentIndex={isLoaded ? 2 : 1} />
        {isDriverReplaceable && (
          <Banner
            tone="warning"
            title="Your driver is late"
            message="You can switch to another driver for free."
            action={{ label: 'Replace', onPress: () => actions.run('replaceDriver') }}
          />
        )}
        {job.driver && <DriverCard jobId={job.id} driver={job.driver} />}
        {isLoaded ? <JobPhotos job={job} purpose="pickup" /> : <JobItem job={job} />}
      </>
    ),
    expandedContent: (
      <>
        {isLoaded ? <JobItem job={job} /> : <JobPhotos job={job} purpose="pickup" />}
        <JobStops job={job} />
        <JobTimeline job={job} />
        <JobInstructions job={job} />
        {!isLoaded && <CancelButton job={job} actions={actions} />}
      </>
    ),
  };
}
