import { expect, it } from 'vitest';

import { describeEvent } from './timeline';

const DANA = { id: 'dana', displayName: 'Dana Brooks' };

function buildEvent(fields) {
  return {
    actor: DANA,
    reason: null,
    distanceFromStopM: null,
    deviceTime: null,
    createdAt: '2027-01-13T14:48:00-05:00',
    ...fields,
  };
}

it('names the driver and the offer that they accepted', () => {
  const offers = [
    { status: 'expired', driver: DANA },
    { status: 'accepted', driver: DANA },
  ];

  expect(describeEvent(buildEvent({ action: 'accept' }), offers)).toMatchObject({
    title: 'Accepted by Dana Brooks',
    caption: '2nd offer',
  });
});

it('gives the phone’s time of a step that arrived late', () => {
  const event = buildEvent({ action: 'start', distanceFromStopM: 0, deviceTime: '2027-01-13T14:31:00-05:00' });

  expect(describeEvent(event, []).caption).toBe('0 m from the stop · 2:31 PM on the phone');
});

it('omits the phone’s time of a step that arrived at once', () => {
  const event = buildEvent({ action: 'start', deviceTime: '2027-01-13T14:47:58-05:00' });

  expect(describeEvent(event, []).caption).toBe('');
});
