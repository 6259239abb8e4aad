import type { JobStatus } from '@longbed/api-client';

import type { StopKind } from '@/features/addresses/draft-stop';

/** The view that the customer gets for a status. */
export type JobPhase = 'scheduled' | 'matching' | 'unmatched' | 'tracking' | 'delivered' | 'cancelled';

export const jobPhases: Record<JobStatus, JobPhase> = {
  scheduled: 'scheduled',
  searching: 'matching',
  unmatched: 'unmatched',
  assigned: 'tracking',
  en_route_pickup: 'tracking',
  loaded: 'tracking',
  delivered: 'delivered',
  paid: 'delivered',
  cancelled: 'cancelled',
};

export function getNextStopKind(status: JobStatus): StopKind {
  return status === 'loaded' ? 'dropoff' : 'pickup';
}
