import { serverClockStore } from '@/api/server-clock';
import { getDriverService } from '@/features/driver/driver-service';
import { getOfflineQueue } from '@/features/offline-queue/offline-queue';
import { initializeServices } from '@/services';
import { useSessionStore } from '@/session/session-store';
import { buildFix, createTestAdapters } from '@/testing/adapters';
import { buildDriverJob, buildOffer, DRIVER, mockDriverServer, restartAdapters } from '@/testing/driver';
import { buildError, getSentBodies, httpMock } from '@/testing/http';

import { defineLocationTask } from './location-task';

const START_MS = Date.parse('2024-01-16T15:00:00Z');

/** Starts the task as the system does after a kill: in the background, with no component and nothing in memory. */
function startHeadless(previousAdapters) {
  const adapters = restartAdapters(previousAdapters);
  const { values: keychain } = adapters.secureStorage;
  const storedSession = keychain.get('session');
  // The killed app's subscriber outlives it here, and erases the stored session when the store is reset.
  useSessionStore.setState(useSessionStore.getInitialState());
  keychain.set('session', storedSession);
  adapters.appState.setForeground(false);
  defineLocationTask(adapters);
  return adapters;
}

async function setUpHeadlessDriver(serverState = {}) {
  const server = mockDriverServer({ isOnline: true, ...serverState });
  const adapters = createTestAdapters();
  await adapters.secureStorage.setItem('session', JSON.stringify({ token: 'stored-token', user: DRIVER }));
  await initializeServices(adapters);
  await getDriverService(adapters, DRIVER.id).sync();
  return { server, adapters: startHeadless(adapters) };
}

/** Runs the task once for each of `seconds` after the start. */
async function runTaskAt(adapters, ...seconds) {
  for (const second of seconds) {
    await adapters.backgroundLocation.runTask([buildFix({ timestamp: START_MS + second * 1000 })]);
  }
}

function getSentSeconds() {
  return getSentBodies('/driver/pings').map(({ pings }) =>
    pings.map(({ recordedAt }) => (Date.parse(recordedAt) - START_MS) / 1000),
  );
}

function getNotifications({ notifications }) {
  return notifications.show.mock.calls.map(([notification]) => notification);
}

it('sends a ping over HTTP with the stored token after a headless start', async () => {
  const { adapters } = await setUpHeadlessDriver({ job: buildDriverJob() });

  await runTaskAt(adapters, 0);

  expect(httpMock.history.post[0].headers.Authorization).toBe('Bearer stored-token');
  expect(getSentBodies('/driver/pings')).toEqual([
    { pings: [{ lat: 38.9022, lng: -76.9996, heading: 0, recordedAt: '2024-01-16T15:00:00.000Z', jobId: 'job-1' }] },
  ]);
});

it('throttles pings to about 10 s while Online', async () => {
  const { adapters } = await setUpHeadlessDriver();

  await runTaskAt(adapters, 0, 3, 6, 9, 12, 15, 18);

  expect(getSentSeconds()).toEqual([[0], [9], [18]]);
});

it('throttles pings to about 3 s on a job, and keeps a fix that is slightly early', async () => {
  const { adapters } = await setUpHeadlessDriver({ job: buildDriverJob() });

  await runTaskAt(adapters, 0, 1, 2, 3, 5.9, 7);

  expect(getSentSeconds()).toEqual([[0], [3], [5.9]]);
});

it('keeps sending after the device’s clock is set back', async () => {
  const { adapters } = await setUpHeadlessDriver();

  await runTaskAt(adapters, 3600, 0);

  expect(getSentSeconds()).toEqual([[3600], [0]]);
});

it('dates pings by the server’s clock', async () => {
  const { adapters } = await setUpHeadlessDriver();
  serverClockStore.setState({ offsetMs: 90_000 });

  await runTaskAt(adapters, 0);

  expect(getSentSeconds()).toEqual([[90]]);
});

it('dates no ping in the future when the satellite time is ahead of the device’s clock', async () => {
  const { adapters } = await setUpHeadlessDriver();

  await adapters.backgroundLocation.runTask([buildFix({ timestamp: Date.now() + 300_000 })]);

  const [{ pings }] = getSentBodies('/driver/pings');
  expect(Date.parse(pings[0].recordedAt)).toBeLessThanOrEqual(Date.now());
});

it('buffers a job’s pings without a signal, across a kill, and sends them once', async () => {
  const { adapters, server } = await setUpHeadlessDriver({ job: buildDriverJob() });
  server.isReachable = false;
  await runTaskAt(adapters, 0, 3);
  httpMock.resetHistory();
  server.isReachable = true;

  await runTaskAt(startHeadless(adapters), 6, 9);

  expect(getSentSeconds()).toEqual([[0, 3, 6], [9]]);
});

it('keeps only the newest ping while Online without a job', async () => {
  const { adapters, server } = await setUpHeadlessDriver();
  server.isReachable = false;

  await runTaskAt(adapters, 0, 10, 20);

  expect(getSentSeconds().at(-1)).toEqual([20]);
});

it('sends at most 500 pings, the newest', async () => {
  const { adapters } = await setUpHeadlessDriver({ job: buildDriverJob() });
  const fixes = Array.from({ length: 600 }, (_, index) => buildFix({ timestamp: START_MS + index * 3000 }));

  await adapters.backgroundLocation.runTask(fixes);

  const [seconds] = getSentSeconds();
  expect([seconds.length, seconds[0], seconds.at(-1)]).toEqual([500, 300, 1797]);
});

it('drains the offline queue', async () => {
  const { adapters, server } = await setUpHeadlessDriver({ job: buildDriverJob() });
  const payload = { deviceTime: '2024-01-16T15:00:00Z' };
  await getOfflineQueue(adapters, DRIVER.id).enqueue({ id: 'start', kind: 'job_start', groupId: 'job-1', payload });

  await runTaskAt(startHeadless(adapters), 0);

  expect(server.job.status).toBe('loaded');
});

it('notifies of a queued step that the server refuses', async () => {
  const { adapters } = await setUpHeadlessDriver({ job: buildDriverJob() });
  const entry = { id: 'start', kind: 'job_start', groupId: 'job-1', payload: {}, errorCode: null };
  await adapters.storage.setItem(`offline-queue:${DRIVER.id}`, JSON.stringify([entry]));
  httpMock.onPost('/jobs/job-1/start').reply(422, buildError('photo_required'));

  await runTaskAt(adapters, 0, 3);

  expect(getNotifications(adapters)).toMatchObject([
    { title: 'Start Job didn’t go through', data: { path: 'active-job/job-1' } },
  ]);
});

it('notifies of a job whose Accept response was lost', async () => {
  const { adapters, server } = await setUpHeadlessDriver();
  server.job = buildDriverJob();

  await runTaskAt(adapters, 0, 3);

  expect(getNotifications(adapters)).toMatchObject([
    { title: 'The haul is yours', data: { path: 'active-job/job-1' } },
  ]);
});

it('notifies of an offer once, and withdraws the notification when the offer closes', async () => {
  const { adapters, server } = await setUpHeadlessDriver();
  server.offer = buildOffer();

  await runTaskAt(adapters, 0, 10);
  server.offer = null;
  await runTaskAt(adapters, 20);

  expect(getNotifications(adapters)).toEqual([
    { id: 'offer', title: 'New haul: earn $64.60', body: 'Three-seat couch · 2.2 mi away', data: { path: '' } },
  ]);
  expect(adapters.notifications.dismiss).toHaveBeenCalledWith('offer');
});

it.each([
  [
    'a cancellation',
    { job: buildDriverJob({ status: 'cancelled', version: 2 }) },
    'Your haul was cancelled',
    'active-job/job-1',
  ],
  ['a replacement', { job: null }, 'Your haul was reassigned', 'active-job/job-1'],
  ['a new message', { unreadMessageCount: 1 }, 'Sam', 'jobs/job-1/chat'],
])('notifies of %s once', async (_, change, title, path) => {
  const { adapters, server } = await setUpHeadlessDriver({ job: buildDriverJob() });
  Object.assign(server, change);

  await runTaskAt(adapters, 0, 10);

  expect(getNotifications(adapters)).toMatchObject([{ title, data: { path } }]);
});

it('stops the updates and says so when the server has taken the driver Offline', async () => {
  const { adapters, server } = await setUpHeadlessDriver();
  server.isOnline = false;

  await runTaskAt(adapters, 0);

  expect(await adapters.backgroundLocation.hasStartedUpdates()).toBe(false);
  expect(getNotifications(adapters)).toMatchObject([{ title: 'You’re Offline' }]);
});

it('stops the updates, says so and erases the job when the session expires', async () => {
  const { adapters } = await setUpHeadlessDriver({ job: buildDriverJob() });
  httpMock.onPost('/driver/pings').reply(401, buildError('unauthenticated'));

  await runTaskAt(adapters, 0);

  expect(await adapters.backgroundLocation.hasStartedUpdates()).toBe(false);
  expect(getNotifications(adapters)).toMatchObject([{ title: 'You’re Offline' }]);
  expect([...adapters.storage.values.values()].join()).not.toContain('924 5th St NE');
});

it('stops the updates, sending nothing, when nobody is signed in', async () => {
  const { adapters } = await setUpHeadlessDriver();
  await adapters.secureStorage.removeItem('session');

  await runTaskAt(adapters, 0);

  expect(await adapters.backgroundLocation.hasStartedUpdates()).toBe(false);
  expect(getSentSeconds()).toEqual([]);
});

it('keeps the updates running while the keychain is locked', async () => {
  const { adapters } = await setUpHeadlessDriver();
  adapters.secureStorage.getItem.mockRejectedValueOnce(new Error('Keychain is locked'));

  await runTaskAt(adapters, 0, 10);

  expect(await adapters.backgroundLocation.hasStartedUpdates()).toBe(true);
  expect(getSentSeconds()).toEqual([[10]]);
});

it('stops the updates and says so when another phone takes over the job', async () => {
  const { adapters, server } = await setUpHeadlessDriver({ job: buildDriverJob() });
  Object.assign(server, { isOnline: false, otherSession: 'on_job', job: null });

  await runTaskAt(adapters, 0);

  expect(await adapters.backgroundLocation.hasStartedUpdates()).toBe(false);
  expect(getNotifications(adapters)).toMatchObject([{ title: 'You switched to another phone' }]);
});
