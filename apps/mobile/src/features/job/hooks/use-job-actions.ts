import { cancelJob, getJob, keepWaiting, replaceDriver, type JobResponse } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';

import { getErrorCode, isRetryableError } from '@/api/errors';
import { refetchJob, storeJob } from '@/api/job-cache';
import { confirm } from '@/components';

import { getCancellationPrompt, getFeeChangePrompt, getReplacementPrompt, type Prompt } from '../prompts';

async function requestCancellation(job: JobResponse, prompt: Prompt | null): Promise<void> {
  if (prompt && !(await confirm(prompt))) return;

  const path = { job_id: job.id };
  try {
    const { data } = await cancelJob({ path, body: { expectedFeeCents: job.cancellationFeeCents } });
    storeJob(data);
  } catch (error) {
    if (getErrorCode(error) !== 'cancellation_fee_changed') throw error;
    const { data: currentJob } = await getJob({ path });
    storeJob(currentJob);
    await requestCancellation(currentJob, getFeeChangePrompt(currentJob));
  }
}

const actions = {
  cancel: (job) => requestCancellation(job, getCancellationPrompt(job)),
  async keepWaiting(job) {
    const { data } = await keepWaiting({ path: { job_id: job.id } });
    storeJob(data);
  },
  async replaceDriver(job) {
    if (!(await confirm(getReplacementPrompt(job)))) return;
    const { data } = await replaceDriver({ path: { job_id: job.id } });
    storeJob(data);
  },
} satisfies Record<string, (job: JobResponse) => Promise<void>>;

type ActionName = keyof typeof actions;

export type JobActions = ReturnType<typeof useJobActions>;

/** Runs the customer's actions on a job, one at a time. None is queued offline, since acting late would surprise. */
export function useJobActions(job: JobResponse) {
  const mutation = useMutation({
    mutationFn: (name: ActionName) => actions[name](job),
    // The job has changed if the server refused, and may have if the response was lost.
    onError: () => void refetchJob(job.id),
  });
  const { variables: lastAction, error, isPending } = mutation;

  function run(name: ActionName) {
    if (!isPending) mutation.mutate(name);
  }

  return {
    run,
    pendingAction: isPending ? lastAction : undefined,
    error,
    retry: lastAction && isRetryableError(error) ? () => run(lastAction) : undefined,
  };
}
