import type { JobSummary } from './generated';

/** True while a job waits for its customer to choose another card. */
export function hasFailedPayment({ paymentStatus }: Pick<JobSummary, 'paymentStatus'>): boolean {
  return paymentStatus === 'payment_failed' || paymentStatus === 'authorization_failed';
}
