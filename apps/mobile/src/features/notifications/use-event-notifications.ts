import { getJob, getJobQueryKey, type JobResponse } from '@longbed/api-client';
import { useRef } from 'react';

import { queryClient } from '@/api/query-client';
import { useDevice } from '@/device';
import { selectActiveJob } from '@/features/driver/driver-state';
import { useDriverService } from '@/features/driver/hooks/use-driver';
import { useSocketEvent } from '@/realtime/hooks';
import { useCurrentUser } from '@/session/session-store';

import { buildJobStatusNotification } from './job-status-notification';
import { showInBackground } from './local-notification';

function getCachedJob(jobId: string): JobResponse | undefined {
  return queryClient.getQueryData(getJobQueryKey({ path: { job_id: jobId } }));
}

/**
 * Turns the socket events that arrive in the background into notifications. A driver's own job is left to the driver
 * store, which also hears of it without a socket.
 */
export function useEventNotifications(): void {
  const adapters = useDevice();
  const userId = useCurrentUser().id;
  const driver = useDriverService();
  // A job's version also changes for a photo or a tip, which must not repeat its notification.
  const knownTitles = useRef(new Map<string, string | undefined>());
  const arrivals = useRef(new Set<string>());

  useSocketEvent('job.status', async ({ jobId }) => {
    if (adapters.appState.isForeground()) return void knownTitles.current.delete(jobId);

    const cachedJob = getCachedJob(jobId);
    if (cachedJob && !knownTitles.current.has(jobId)) {
      knownTitles.current.set(jobId, buildJobStatusNotification(cachedJob)?.title);
    }
    const job = (await getJob({ path: { job_id: jobId } }).catch(() => null))?.data;
    const notification = job?.viewerRole === 'customer' && buildJobStatusNotification(job);
    if (!notification || notification.title === knownTitles.current.get(jobId)) return;
    knownTitles.current.set(jobId, notification.title);
    showInBackground(adapters, notification);
  });

  useSocketEvent('driver.position', ({ jobId, hasArrived }) => {
    const job = getCachedJob(jobId);
    if (!hasArrived || job?.viewerRole !== 'customer' || !job.driver) return;
    const stop = job.status === 'loaded' ? job.dropoff : job.pickup;
    const arrivalKey = `${jobId}/${job.status}/${job.assignedAt}`;
    if (arrivals.current.has(arrivalKey)) return;
    arrivals.current.add(arrivalKey);
    const title = `${job.driver.firstName} is arriving`;
    showInBackground(adapters, { id: `job:${jobId}`, title, body: stop.label, path: `jobs/${jobId}` });
  });

  useSocketEvent('message.new', ({ channel, channelId, message }) => {
    if (message.senderId === userId || channelId === selectActiveJob(driver.store.getState())?.id) return;
    showInBackground(adapters, {
      id: `chat:${channelId}`,
      title: channel === 'job' ? message.senderFirstName : 'Longbed support',
      body: message.body || 'Sent a photo',
      path: channel === 'job' ? `jobs/${channelId}/chat` : `support/${channelId}`,
    });
  });
}
