import type { JobSummary } from '@longbed/api-client';

import { JobStatusPill, StatusPill } from '@/components';

import { getJobTotalCents } from '../history-rows';

/** The job's status, unless its payment matters more. */
export function ChargePill({ job }: { job: JobSummary }) {
  if (job.paymentStatus === 'payment_failed') return <StatusPill label="Unpaid" tone="danger" />;
  if (job.paymentStatus === 'authorization_failed') return <StatusPill label="Needs card" tone="danger" />;
  if (job.paymentStatus === 'written_off') return <StatusPill label="Waived" />;
  if (job.refundedCents > 0 && getJobTotalCents(job) === 0) return <StatusPill label="Refunded" tone="info" />;
  return <JobStatusPill status={job.status} />;
}
