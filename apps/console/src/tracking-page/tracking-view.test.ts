import { expect, it } from 'vitest';

import { buildTrackingView } from './tracking-view';

const EN_ROUTE = {
  status: 'en_route_pickup',
  driver: { firstName: 'Dana', truck: 'Ford F-150', plate: 'GH 4821' },
  scheduledFor: null,
  arrivesAt: '2027-01-13T14:41:00-05:00',
  hasDriverArrived: false,
};

it.each([
  [{}, 'Dana is on the way to the pickup', '2:41 PM'],
  [{ arrivesAt: null }, 'Dana is on the way to the pickup', undefined],
  [{ status: 'loaded', hasDriverArrived: true }, 'Dana is at the drop-off', 'Arrived'],
  [{ status: 'unmatched', driver: null }, 'Finding a driver', undefined],
  [
    { status: 'scheduled', driver: null, scheduledFor: '2027-01-16T10:30:00-05:00' },
    'Pickup is scheduled for Sat, Jan 16',
    '10:30 AM',
  ],
])('describes %o', (fields, expectedHeadline, expectedHighlight) => {
  const { headline, highlight } = buildTrackingView({ ...EN_ROUTE, ...fields });

  expect([headline, highlight]).toEqual([expectedHeadline, expectedHighlight]);
});
