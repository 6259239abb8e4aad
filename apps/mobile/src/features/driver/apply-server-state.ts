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

export async function applyServerState(driver: DriverStore, serverState: DriverState): Promise<void> {
  const { offer, job, unreadMessageCount } = serverState;
  const isOnline = !driver.store.getState().hasPendingOffline && (serverState.isOnline || job !== null);
  if (job) driver.assignJob(job);
  driver.store.setState({ isOnline, unreadMessageCount });

  const pendingOffer = selectPendingOffer(driver.store.getState());
  if (offer) {
    driver.receiveOffer(offer);
  } else if (pendingOffer) {
    driver.closeOffer(pendingOffer.id, Date.parse(pendingOffer.expiresAt) <= getServerNow() ? 'expired' : 'cancelled');
  }

  const activeJob = selectActiveJob(driver.store.getState());
  if (activeJob && !job) await fetchJobEnding(driver, activeJob.id);
}
