import { cancelJob, getJob, keepWaiting, replaceDriver, type JobResponse } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';

import { getErrorCode, isRetryableError } from '@/api/errors';
import { refetchJob, storeJob } from '@/api/job-cache';
import { confirm, showErrorToast } from '@/components';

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
type Attempt = { name: ActionName; job: JobResponse };

export type JobActions = ReturnType<typeof useJobActions>;

/** Runs the customer's actions on a job, one at a time. None is queued offline, since acting late would surprise. */
export function useJobActions(job: JobResponse) {
  const mutation = useMutation({
    mutationFn: (attempt: Attempt) => actions[attempt.name](attempt.job),
    onError(error) {
      if (!isRetryableError(error)) showErrorToast(error);
      // The job has changed if the server refused, and may have if the response was lost.
      void refetchJob(job.id);
    },
  });
  const { variables: lastAttempt, error, isPending } = mutation;
  // Once the status has changed, the action has either taken effect or no longer applies.
  const canRetry = lastAttempt?.job.status === job.status && isRetryableError(error);

  function runAction(name: ActionName) {
    if (!isPending) mutation.mutate({ name, job });
  }

  return {
    runAction,
    pendingAction: isPending ? lastAttempt?.name : undefined,
    failure: canRetry ? { error, onRetry: () => runAction(lastAttempt.name) } : undefined,
  };
}
