import { configureApiClient } from '@/api/client';
import { startSession } from '@/session/session-store';
import { createTestAdapters } from '@/testing/adapters';
import { buildUser } from '@/testing/builders';
import { buildDriverJob, buildOffer, DRIVER, mockDriverServer } from '@/testing/driver';
import { httpMock } from '@/testing/http';

import { getDriverService } from './driver-service';

function setUpService() {
  const adapters = createTestAdapters();
  configureApiClient(adapters.apiUrl);
  startSession({ token: 'first-token', user: DRIVER });
  return { adapters, driver: getDriverService(adapters, DRIVER.id) };
}

it('never stores the job of the next user of the phone', async () => {
  mockDriverServer();
  const { driver } = setUpService();
  httpMock.onGet('/driver/state').reply(async ({ headers }) => {
    if (headers.Authorization === 'Bearer first-token') {
      await driver.shutDown();
      startSession({ token: 'second-token', user: buildUser({ id: 'driver-2' }) });
    }
    return [200, { isOnline: true, offer: null, job: buildDriverJob(), unreadMessageCount: 0 }];
  });

  await driver.sync();

  expect(driver.store.getState()).toMatchObject({ isOnline: false, assignment: null });
});

it('reports a write that storage refuses, and keeps the state in memory', async () => {
  mockDriverServer({ job: buildDriverJob() });
  const { adapters, driver } = setUpService();
  const error = new Error('Disk full');
  adapters.storage.setItem.mockRejectedValue(error);

  await driver.sync();

  expect(driver.store.getState().assignment.job.id).toBe('job-1');
  expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(error);
});

it('keeps an offer that arrives before the response to Go Online', async () => {
  const server = mockDriverServer();
  const { driver } = setUpService();
  httpMock.onPost('/driver/online').reply(async () => {
    Object.assign(server, { isOnline: true, offer: buildOffer() });
    await driver.sync();
    return [200, { ...server, offer: null }];
  });

  await driver.goOnline({ lat: 38.9, lng: -77 });

  expect(driver.store.getState().offerPhase).toBe('pending');
});
