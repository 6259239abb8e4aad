import { configureApiClient } from '@/api/client';
import { startSession } from '@/session/session-store';
import { createTestAdapters } from '@/testing/adapters';
import { buildUser } from '@/testing/builders';
import { buildDriverJob, DRIVER, mockDriverServer } from '@/testing/driver';

import { getOfflineQueue } from './offline-queue';

it('holds one user’s entries while another user is signed in', async () => {
  const adapters = createTestAdapters();
  const server = mockDriverServer({ job: buildDriverJob() });
  const queue = getOfflineQueue(adapters, DRIVER.id);
  const otherQueue = getOfflineQueue(adapters, 'user-2');
  configureApiClient(adapters.apiUrl);
  startSession({ token: 'other-token', user: buildUser({ id: 'user-2' }) });

  await queue.enqueue({
    id: 'start',
    kind: 'job_start',
    groupId: 'job-1',
    payload: { deviceTime: '2027-01-16T15:00:00Z' },
  });
  await Promise.all([queue.drain(), otherQueue.drain()]);
  expect(server.job.status).toBe('en_route_pickup');
  startSession({ token: 'driver-token', user: DRIVER });
  await queue.drain();

  expect(server.job.status).toBe('loaded');
});
