import type { JobResponse } from '@longbed/api-client';

import { selectActiveJob, type StopKind } from '@/features/driver/driver-state';
import { useDriverState } from '@/features/driver/hooks/use-driver';
import { useQueuedEntries } from '@/features/offline-queue/hooks/use-offline-queue';

import { getNextStop, JOB_ENTRY_KINDS, type JobEntry } from '../job-progress';

export type JobInProgress = { job: JobResponse; stopKind: StopKind; entries: JobEntry[] };

/** Returns the job that the driver is working on, counting its queued steps as done. */
export function useJobInProgress(): JobInProgress | null {
  const job = useDriverState(selectActiveJob);
  const entries = useQueuedEntries(JOB_ENTRY_KINDS, job?.id);
  const stopKind = job && getNextStop(job, entries);
  return job && stopKind ? { job, stopKind, entries } : null;
}
