import { act, waitFor } from '@testing-library/react-native';

import { storeJob } from '@/api/job-cache';
import { createTestAdapters } from '@/testing/adapters';
import { buildJob, buildJobDriver } from '@/testing/builders';
import { getSentBodies, httpMock } from '@/testing/http';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { emitSocketEvent } from '@/testing/socket';

import { NotificationCenter } from './notification-center';

async function renderCenter({ isForeground = false, adapters = createTestAdapters() } = {}) {
  httpMock.onPost('/devices').reply(204);
  adapters.appState.setForeground(isForeground);
  renderScreen(NotificationCenter, { adapters, routes: ['Job', 'JobChat', 'SupportThread'] });
  await act(async () => {});
  return { ...adapters, getShown: () => adapters.notifications.show.mock.calls.map(([notification]) => notification) };
}

async function emitJobChange(overrides) {
  const job = buildJob({ driver: buildJobDriver(), ...overrides });
  httpMock.onGet('/jobs/job-1').reply(200, job);
  await emitSocketEvent({ type: 'job.status', jobId: job.id, status: job.status, version: job.version });
}

function emitMessage(channel, senderId) {
  const message = { id: 'message-1', senderId, senderFirstName: 'Dana', body: 'Outside now', photos: [] };
  return emitSocketEvent({ type: 'message.new', channel, channelId: 'id-1', message });
}

it('registers the device token', async () => {
  await renderCenter();

  await waitFor(() => expect(getSentBodies('/devices')).toEqual([{ token: 'device-token' }]));
});

it.each([
  [{ status: 'en_route_pickup' }, 'Dana is on the way'],
  [{ status: 'unmatched' }, 'No driver yet'],
  [{ status: 'loaded' }, 'Loaded and on the way'],
  [{ status: 'paid' }, 'Delivered'],
  [{ status: 'cancelled' }, 'Your haul was cancelled'],
  [{ status: 'delivered', paymentStatus: 'payment_failed' }, 'Your card was declined'],
])('tells a customer in the background of %j', async (change, title) => {
  const { getShown } = await renderCenter();

  await emitJobChange(change);

  expect(getShown()).toMatchObject([{ title, data: { path: 'jobs/job-1' } }]);
});

it('does not notify again for a change that leaves the status as the customer knows it', async () => {
  const { getShown } = await renderCenter();
  storeJob(buildJob({ status: 'loaded' }));

  await emitJobChange({ status: 'loaded', version: 2 });
  await emitJobChange({ status: 'delivered', version: 3 });
  await emitJobChange({ status: 'paid', version: 4 });

  expect(getShown()).toMatchObject([{ title: 'Delivered' }]);
});

it('shows nothing in the foreground', async () => {
  const { getShown } = await renderCenter({ isForeground: true });

  await emitJobChange({ status: 'loaded' });
  await emitMessage('job', 'driver-1');

  expect(getShown()).toEqual([]);
});

it('tells a customer once that the driver is arriving', async () => {
  const { getShown } = await renderCenter();
  storeJob(buildJob({ status: 'en_route_pickup', driver: buildJobDriver() }));
  const event = { type: 'driver.position', jobId: 'job-1', hasArrived: true, eta: null };

  await emitSocketEvent(event);
  await emitSocketEvent(event);

  expect(getShown()).toMatchObject([{ title: 'Dana is arriving', body: '924 5th St NE' }]);
});

it.each([
  ['job', 'Dana', { name: 'JobChat', params: { jobId: 'id-1' } }],
  ['support', 'Longbed support', { name: 'SupportThread', params: { threadId: 'id-1' } }],
])('notifies of a %s message, and a tap opens its thread', async (channel, title, expectedRoute) => {
  const { getShown, notifications } = await renderCenter();

  await emitMessage(channel, 'driver-1');
  act(() => notifications.open(getShown()[0].data));

  expect(getShown()).toMatchObject([{ title, body: 'Outside now' }]);
  expect(getCurrentRoute()).toEqual(expectedRoute);
});

it('does not notify of the user’s own message', async () => {
  const { getShown } = await renderCenter();

  await emitMessage('job', 'user-1');

  expect(getShown()).toEqual([]);
});

it('asks for the permission when a booking starts its search', async () => {
  const adapters = createTestAdapters();
  adapters.notifications.permission.status = 'undetermined';
  await renderCenter({ isForeground: true, adapters });

  await emitJobChange({ status: 'searching' });

  expect(adapters.notifications.permission.status).toBe('granted');
});
