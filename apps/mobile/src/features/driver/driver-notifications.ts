import type { OfferResponse } from '@longbed/api-client';
import { formatCount, formatMiles, formatMoney, joinDetails } from '@longbed/shared';

import type { DeviceAdapters } from '@/device';
import { selectJobEntries } from '@/features/active-job/job-progress';
import { describeRefusal, findRefusedEntry } from '@/features/active-job/refused-entries';
import { showInBackground, type AppNotification } from '@/features/notifications/local-notification';
import type { QueueEntry } from '@/features/offline-queue/entry-handlers';

import { isJobLost, selectActiveJob, selectPendingOffer, type LocalDriverState } from './driver-state';

const OFFER_NOTIFICATION_ID = 'offer';

type Describe = (state: LocalDriverState, previousState: LocalDriverState) => AppNotification | null;

function summarizeOffer({ itemDescription, pickupDistanceKm }: OfferResponse): string {
  return joinDetails(itemDescription, `${formatMiles(pickupDistanceKm)} away`);
}

const describeNewOffer: Describe = (state, previousState) => {
  const offer = selectPendingOffer(state);
  if (!offer || offer.id === previousState.offer?.id) return null;
  const title = `New haul: earn ${formatMoney(offer.payCents)}`;
  return { id: OFFER_NOTIFICATION_ID, title, body: summarizeOffer(offer), path: '' };
};

/** A job first appears in the background when the response to Accept was lost. */
const describeNewJob: Describe = (state, previousState) => {
  const job = selectActiveJob(state);
  if (!job || job.id === previousState.assignment?.job.id) return null;
  const body = `${job.customerFirstName} is expecting you. Tap for the address.`;
  return { id: `job:${job.id}`, title: 'The haul is yours', body, path: `active-job/${job.id}` };
};

const describeLostJob: Describe = ({ assignment }, previousState) => {
  const job = selectActiveJob(previousState);
  if (!job || assignment?.job.id !== job.id || !isJobLost(assignment)) return null;
  return {
    id: `job:${job.id}`,
    title: assignment.isReleased ? 'Your haul was reassigned' : 'Your haul was cancelled',
    body: `You no longer need to move ${job.customerFirstName}’s item. Tap for details.`,
    path: `active-job/${job.id}`,
  };
};

const describeNewMessages: Describe = (state, previousState) => {
  const job = selectActiveJob(state);
  if (!job || state.unreadMessageCount <= previousState.unreadMessageCount) return null;
  return {
    id: `chat:${job.id}`,
    title: job.customerFirstName,
    body: formatCount(state.unreadMessageCount, 'new message'),
    path: `jobs/${job.id}/chat`,
  };
};

const describeSupersededStep: Describe = ({ supersededStep }, previousState) => {
  if (!supersededStep || supersededStep.jobId === previousState.supersededStep?.jobId) return null;
  return {
    id: `job:${supersededStep.jobId}`,
    title: 'Your haul changed while you had no signal',
    body: 'We kept your photos, and support will settle your pay.',
    path: `support/${supersededStep.supportThreadId}`,
  };
};

const describeForcedOffline: Describe = (state, previousState) => {
  if (state.isOnline || !previousState.isOnline) return null;
  const wording = state.otherSession
    ? { title: 'You switched to another phone', body: 'This one has stopped sharing your location.' }
    : { title: 'You’re Offline', body: 'You won’t get offers. Tap to go back Online.' };
  return { id: 'offline', path: '', ...wording };
};

const describers = [
  describeNewOffer,
  describeNewJob,
  describeLostJob,
  describeNewMessages,
  describeSupersededStep,
  describeForcedOffline,
];

/** Raises a notification for each change that a driver who is in another app must know of. */
export function notifyDriverOfChanges(
  adapters: DeviceAdapters,
  state: LocalDriverState,
  previousState: LocalDriverState,
): void {
  for (const describe of describers) {
    const notification = describe(state, previousState);
    if (notification) showInBackground(adapters, notification);
  }
  if (selectPendingOffer(previousState) && !selectPendingOffer(state)) {
    adapters.notifications.dismiss(OFFER_NOTIFICATION_ID).catch(adapters.crashReporter.recordError);
  }
}

/** Raises a notification when a job's queued entry is refused, since nothing after it is sent until the driver acts. */
export function notifyDriverOfRefusal(
  adapters: DeviceAdapters,
  entries: QueueEntry[],
  previousEntries: QueueEntry[],
): void {
  const changedEntries = entries.filter((entry) => !previousEntries.includes(entry));
  const entry = findRefusedEntry(selectJobEntries(changedEntries));
  if (!entry) return;
  const { title, message: body } = describeRefusal(entry);
  showInBackground(adapters, { id: `job:${entry.groupId}`, title, body, path: `active-job/${entry.groupId}` });
}
