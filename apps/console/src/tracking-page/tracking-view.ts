import type { SharedDriver, SharedTracking } from '@longbed/api-client';
import { formatDay, formatTime } from '@longbed/shared';

export type TrackingView = {
  headline: string;
  highlight?: string;
  detail?: string;
  stepIndex?: number;
  driver?: SharedDriver;
  isLoaded?: boolean;
  canRetry?: boolean;
};

export const EXPIRED_VIEW: TrackingView = {
  headline: 'This link is no longer active',
  detail: 'A link stops working when its delivery ends or the sender turns it off. Ask the sender for an update.',
};

export const UNREACHABLE_VIEW: TrackingView = {
  headline: 'We can’t reach Longbed',
  detail: 'Check your connection and try again.',
  canRetry: true,
};

export function buildTrackingView(tracking: SharedTracking): TrackingView {
  const { status, driver, scheduledFor, arrivesAt, hasDriverArrived } = tracking;
  if (status === 'scheduled' && scheduledFor) {
    const detail = 'The driver appears here shortly before the pickup.';
    const headline = `Pickup is scheduled for ${formatDay(scheduledFor)}`;
    return { headline, highlight: formatTime(scheduledFor), detail, stepIndex: 0 };
  }
  if (!driver) {
    return { headline: 'Finding a driver', detail: 'The driver appears here as soon as one accepts.', stepIndex: 0 };
  }

  const isLoaded = status === 'loaded';
  const stopName = isLoaded ? 'drop-off' : 'pickup';
  const progress = { driver, isLoaded, stepIndex: isLoaded ? 2 : 1 };
  if (hasDriverArrived) {
    return { ...progress, headline: `${driver.firstName} is at the ${stopName}`, highlight: 'Arrived' };
  }
  const arrival = arrivesAt ? { highlight: formatTime(arrivesAt), detail: 'Estimated arrival' } : {};
  return { ...progress, ...arrival, headline: `${driver.firstName} is on the way to the ${stopName}` };
}
