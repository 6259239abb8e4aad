import type { JobResponse } from '@longbed/api-client';

import type { AppNotification } from './local-notification';

type Wording = Pick<AppNotification, 'title' | 'body'>;

function describeStatus({ status, driver, itemDescription }: JobResponse): Wording | null {
  switch (status) {
    case 'searching':
      return { title: 'Finding you a driver', body: itemDescription };
    case 'unmatched':
      return { title: 'No driver yet', body: 'Tap to keep waiting, or cancel at no charge.' };
    case 'assigned':
    case 'en_route_pickup':
      return (
        driver && { title: `${driver.firstName} is on the way`, body: `Look for a ${driver.truck}, ${driver.plate}.` }
      );
    case 'loaded':
      return { title: 'Loaded and on the way', body: 'Tap to see the pickup photos.' };
    case 'delivered':
    case 'paid':
      return { title: 'Delivered', body: 'Tap to see the photos and rate your driver.' };
    case 'cancelled':
      return { title: 'Your haul was cancelled', body: itemDescription };
    case 'scheduled':
      return null;
  }
}

/** Returns what a customer who is in another app is told about the state of `job`. */
export function buildJobStatusNotification(job: JobResponse): AppNotification | null {
  const wording =
    job.paymentStatus === 'payment_failed'
      ? { title: 'Your card was declined', body: 'Tap to pay with another card.' }
      : describeStatus(job);
  return wording && { id: `job:${job.id}`, path: `jobs/${job.id}`, ...wording };
}
