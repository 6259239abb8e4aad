import type { JobResponse } from '@longbed/api-client';

import { toServerTime } from '@/api/server-clock';
import { BackButton, ErrorBanner, MapScreen, useIsShortScreen } from '@/components';

import { useJobActions } from '../hooks/use-job-actions';
import { useTrackingStore } from '../hooks/use-tracking-store';
import { HelpButton } from './help-button';
import { JobMap } from './job-map';
import { buildMatchingSheet, buildScheduledSheet, buildTrackingSheet, buildUnmatchedSheet } from './job-sheets';

const sheetBuilders = {
  scheduled: buildScheduledSheet,
  matching: buildMatchingSheet,
  unmatched: buildUnmatchedSheet,
  tracking: buildTrackingSheet,
};

type OpenJobViewProps = {
  job: JobResponse;
  phase: keyof typeof sheetBuilders;
  /** When `job` was fetched, by the device's clock. */
  fetchedAtMs: number;
};

export function OpenJobView({ job, phase, fetchedAtMs }: OpenJobViewProps) {
  const actions = useJobActions(job);
  const tracking = useTrackingStore(job);
  const isShort = useIsShortScreen();
  // Each ping postpones driverReplaceableAt, so only a job fetched after that time proves a no-show.
  const isDriverReplaceable =
    job.driverReplaceableAt !== null && Date.parse(job.driverReplaceableAt) <= toServerTime(fetchedAtMs);
  const { footer, ...sheet } = sheetBuilders[phase]({ job, actions, tracking, isDriverReplaceable, isShort });

  return (
    <MapScreen
      renderMap={(padding) => <JobMap job={job} tracking={tracking} padding={padding} />}
      topLeft={<BackButton />}
      topRight={<HelpButton jobId={job.id} variant="floating" />}
      sheetKey={phase}
      footer={
        (footer ?? actions.failure) && (
          <>
            {actions.failure && <ErrorBanner {...actions.failure} />}
            {footer}
          </>
        )
      }
      {...sheet}
    />
  );
}
