import type { OpsJob, Person } from '@longbed/api-client';

/** Returns the drivers who have held the job, latest first. */
export function listJobDrivers({ timeline }: OpsJob): Person[] {
  return timeline.flatMap(({ action, actor }) => (action === 'accept' && actor ? [actor] : [])).reverse();
}

/** Returns the driver who loaded after the job was cancelled or given to another. */
export function findLateDriver({ timeline }: OpsJob): Person | undefined {
  return timeline.findLast(({ action }) => action === 'late_step')?.actor ?? undefined;
}
