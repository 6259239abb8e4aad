import type { JobResponse } from '@longbed/api-client';
import { formatDay, formatPrice } from '@longbed/shared';

import { Banner, Button, EmptyState, JobStatusPill, ProgressBar, Stack, type MapSheetContent } from '@/components';
import { PaymentPrompt } from '@/features/payments/components/payment-prompt';

import type { JobActions } from '../hooks/use-job-actions';
import type { TrackingStore } from '../tracking-store';
import { formatUnbrokenTime } from '../unbroken-time';
import { ArrivalSummary } from './arrival-summary';
import { CancelButton } from './cancel-button';
import { DriverCard } from './driver-card';
import { JobInstructions, JobItem, JobPhotos, JobStops } from './job-details';
import { JobTimeline } from './job-timeline';
import { SheetHeading } from './sheet-heading';
import { TrackingSteps } from './tracking-steps';

type SheetInput = {
  job: JobResponse;
  actions: JobActions;
  tracking: TrackingStore;
  isDriverReplaceable: boolean;
  /** Moves secondary content into the expanded sheet, so that the map stays visible. */
  isShort: boolean;
};

export function buildScheduledSheet({ job, actions, isShort }: SheetInput): MapSheetContent {
  const slot = job.scheduledFor ?? job.createdAt;
  const searchStart = job.deadlineAt ? `at ${formatUnbrokenTime(job.deadlineAt)}` : 'an hour ahead';

  return {
    children: (
      <>
        <Stack gap="xs" align="flex-start">
          <JobStatusPill status={job.status} />
          <SheetHeading
            title={`${formatDay(slot)} at ${formatUnbrokenTime(slot)}`}
            subtitle={`We start finding your driver ${searchStart}.`}
          />
        </Stack>
        <PaymentPrompt job={job} />
        <JobItem job={job} />
        {!isShort && <JobStops job={job} />}
      </>
    ),
    expandedContent: (
      <>
        {isShort && <JobStops job={job} />}
        <JobInstructions job={job} />
      </>
    ),
    footer: <CancelButton job={job} actions={actions} />,
  };
}

export function buildMatchingSheet({ job, actions }: SheetInput): MapSheetContent {
  const subtitle = job.scheduledFor
    ? `Asking the nearest trucks about your ${formatUnbrokenTime(job.scheduledFor)} pickup.`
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

export function buildUnmatchedSheet({ job, actions, isShort }: SheetInput): MapSheetContent {
  const title = 'No driver yet';
  const message = `Trucks nearby are busy. We can keep looking at the same ${formatPrice(job.fareCents)} price.`;

  return {
    children: isShort ? (
      <SheetHeading title={title} subtitle={message} />
    ) : (
      <EmptyState title={title} message={message} />
    ),
    footer: (
      <>
        <Button
          label="Keep Waiting"
          isLoading={actions.pendingAction === 'keepWaiting'}
          onPress={() => actions.runAction('keepWaiting')}
        />
        <CancelButton job={job} actions={actions} />
      </>
    ),
  };
}

export function buildTrackingSheet({
  job,
  actions,
  tracking,
  isDriverReplaceable,
  isShort,
}: SheetInput): MapSheetContent {
  const isLoaded = job.status === 'loaded';
  const cargoSummary = isLoaded ? <JobPhotos job={job} purpose="pickup" /> : <JobItem job={job} />;

  return {
    children: (
      <>
        <ArrivalSummary job={job} tracking={tracking} />
        <TrackingSteps isLoaded={isLoaded} tracking={tracking} />
        {isDriverReplaceable && (
          <Banner
            tone="warning"
            title="Your driver is late"
            message="You can switch to another driver for free."
            action={{ label: 'Replace', onPress: () => actions.runAction('replaceDriver') }}
          />
        )}
        {job.driver && <DriverCard jobId={job.id} driver={job.driver} />}
        {!isShort && cargoSummary}
      </>
    ),
    expandedContent: (
      <>
        {isShort && cargoSummary}
        {isLoaded ? <JobItem job={job} /> : <JobPhotos job={job} purpose="pickup" />}
        <JobStops job={job} />
        <JobTimeline job={job} />
        <JobInstructions job={job} />
        {!isLoaded && <CancelButton job={job} actions={actions} />}
      </>
    ),
  };
}
