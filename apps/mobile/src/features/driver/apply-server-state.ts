import { getJob, type DriverState } from '@longbed/api-client';

import { getErrorStatus } from '@/api/errors';
import { getServerNow } from '@/api/server-clock';

import { selectActiveJob, selectPendingOffer } from './driver-state';
import type { DriverStore } from './driver-store';

/** The driver's state omits a job that is over, so the job itself tells how it ended. */
async function fetchJobEnding(driver: DriverStore, jobId: string): Promise<void> {
  try {
    const { data: job } = await getJob({ path: { job_id: jobId } });
    driver.updateJob(job);
  } catch (error) {
    if (getErrorStatus(error) !== 404) throw error;
    driver.updateAssignment(jobId, () => ({ isReleased: true }));
  }
}

/** The offer and the job under way move to the other session. Entries that are already queued are still sent. */
function applyOtherSession({ store }: DriverStore, otherSession: DriverState['otherSession']): void {
  store.setState((state) => ({
    isOnline: false,
    otherSession,
    offerPhase: 'dismissed',
    assignment: selectActiveJob(state) ? null : state.assignment,
  }));
}

export async function applyServerState(driver: DriverStore, serverState: DriverState): Promise<void> {
  const { otherSession, offer, job, unreadMessageCount } = serverState;
  if (otherSession) return applyOtherSession(driver, otherSession);

  const isOnline = !driver.store.getState().hasPendingOffline && (serverState.isOnline || job !== null);
  if (job) driver.assignJob(job);
  driver.store.setState({ isOnline, otherSession, unreadMessageCount });

  const pendingOffer = selectPendingOffer(driver.store.getState());
  if (offer) {
    driver.receiveOffer(offer);
  } else if (pendingOffer) {
    driver.closeOffer(pendingOffer.id, Date.parse(pendingOffer.expiresAt) <= getServerNow() ? 'expired' : 'cancelled');
  }

  const activeJob = selectActiveJob(driver.store.getState());
  if (activeJob && !job) await fetchJobEnding(driver, activeJob.id);
}
