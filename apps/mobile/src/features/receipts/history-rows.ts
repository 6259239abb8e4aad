import type { JobSummary } from '@longbed/api-client';
import { formatMonth } from '@longbed/shared';

/** A month's heading, or a job. */
export type HistoryRow = string | JobSummary;

/** Puts a heading before the first job that was booked in each month. `jobs` are newest first. */
export function buildHistoryRows(jobs: JobSummary[]): HistoryRow[] {
  const months = jobs.map((job) => formatMonth(job.createdAt));
  return jobs.flatMap((job, index) =>
    months[index] === months[index - 1] ? [job] : [formatMonth(job.createdAt), job],
  );
}

export function hasEnded(job: JobSummary): boolean {
  return job.chargeCents !== null;
}

/** Returns what an open job will cost, or what an ended job came to. */
export function getJobTotalCents(job: JobSummary): number {
  return (job.chargeCents ?? job.fareCents) + job.tipCents - job.refundedCents - job.writtenOffCents;
}
