import type { ClientConfig, DriverState, JobResponse, OfferResponse } from '@longbed/api-client';

export type StopKind = 'pickup' | 'dropoff';

export type OfferPhase = 'pending' | 'expired' | 'cancelled' | 'dismissed';

/** The driver's latest job. It stays after the job ends, until the driver has seen how it ended. */
export type Assignment = {
  job: JobResponse;
  /** The driver withdrew or was replaced, so the server no longer shows them the job. */
  isReleased: boolean;
  /** The driver closed the job's summary. */
  isDismissed: boolean;
  arrivedAt: StopKind | null;
};

/** A queued step that reached the server after the job was cancelled or reassigned. */
type SupersededStep = { jobId: string; supportThreadId: string };

/** What the phone knows of a driver's day. Screens and the background task both read it. */
export type LocalDriverState = {
  isLoaded: boolean;
  /** Counts local changes that make the response of an earlier request stale. */
  revision: number;
  config: ClientConfig | null;
  /** Whether the driver is Online on this phone. */
  isOnline: boolean;
  /** What the driver is doing on another phone. */
  otherSession: DriverState['otherSession'];
  /** Go Offline has stopped the tracking, and the server does not know yet. */
  hasPendingOffline: boolean;
  /** The last request for the server's state failed, so this state may be stale. */
  hasFailedSync: boolean;
  wasPermissionRevoked: boolean;
  offer: OfferResponse | null;
  offerPhase: OfferPhase;
  assignment: Assignment | null;
  supersededStep: SupersededStep | null;
  unreadMessageCount: number;
};

export const initialDriverState: LocalDriverState = {
  isLoaded: false,
  revision: 0,
  config: null,
  isOnline: false,
  otherSession: null,
  hasPendingOffline: false,
  hasFailedSync: false,
  wasPermissionRevoked: false,
  offer: null,
  offerPhase: 'dismissed',
  assignment: null,
  supersededStep: null,
  unreadMessageCount: 0,
};

export function getPingBufferKey(userId: string): string {
  return `ping-buffer:${userId}`;
}

export function isActiveStatus(status: JobResponse['status']): boolean {
  return status === 'assigned' || status === 'en_route_pickup' || status === 'loaded';
}

/** Returns the job that the server last reported as under way. A queued Mark Complete does not end it. */
export function selectActiveJob({ assignment }: Pick<LocalDriverState, 'assignment'>): JobResponse | null {
  return assignment && !assignment.isReleased && isActiveStatus(assignment.job.status) ? assignment.job : null;
}

/** True when the job ended for its driver without a delivery. */
export function isJobLost({ job, isReleased }: Assignment): boolean {
  return isReleased || job.status === 'cancelled';
}

export function selectPendingOffer({ offer, offerPhase }: LocalDriverState): OfferResponse | null {
  return offerPhase === 'pending' ? offer : null;
}
