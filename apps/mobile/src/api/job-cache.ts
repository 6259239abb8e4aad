import { getJobQueryKey, type JobResponse, type JobStatusEvent } from '@longbed/api-client';
import { replaceEqualDeep } from '@tanstack/react-query';

import { getOperationKey, invalidateOperations, queryClient } from './query-client';

function getJobKey(jobId: string) {
  return getJobQueryKey({ path: { job_id: jobId } });
}

function getVersion(job: unknown): number {
  return (job as JobResponse | undefined)?.version ?? -1;
}

// This runs on every write to a job's entry, so neither a slow fetch nor a slow mutation replaces a newer version.
queryClient.setQueryDefaults(getOperationKey('getJob'), {
  structuralSharing: (cachedJob, job) =>
    getVersion(job) < getVersion(cachedJob) ? cachedJob : replaceEqualDeep(cachedJob, job),
});

/** Caches a job that a mutation returned, and refreshes the job lists. */
export function storeJob(job: JobResponse): void {
  queryClient.setQueryData(getJobKey(job.id), job);
  void invalidateOperations('listJobs');
}

export async function refetchJob(jobId: string): Promise<void> {
  const queryKey = getJobKey(jobId);
  // Invalidation alone would wait for a first fetch in flight, which may have read the job before it changed.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Fetches the job and the job lists again, unless the cache already holds the event's version. */
export async function applyJobStatusEvent({ jobId, version }: JobStatusEvent): Promise<void> {
  if (version <= getVersion(queryClient.getQueryData(getJobKey(jobId)))) return;
  await Promise.all([refetchJob(jobId), invalidateOperations('listJobs')]);
}

/** Updates fields that change without a new version. Does nothing unless the cache holds `version` of the job. */
export function patchJob(jobId: string, version: number, fields: Partial<JobResponse>): void {
  const state = queryClient.getQueryState<JobResponse>(getJobKey(jobId));
  if (state?.data?.version === version) {
    queryClient.setQueryData(getJobKey(jobId), { ...state.data, ...fields }, { updatedAt: state.dataUpdatedAt });
  }
}
