import { configureApiClient } from '@/api/client';
import { startSession } from '@/session/session-store';
import { createTestAdapters } from '@/testing/adapters';
import { buildPhoto, buildUser } from '@/testing/builders';
import { buildDriverJob, DRIVER, mockDriverServer } from '@/testing/driver';
import { httpMock } from '@/testing/http';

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

it('repeats a photo whose response was lost with the same id, and sends each photo to its own job', async () => {
  const adapters = createTestAdapters();
  const queue = getOfflineQueue(adapters, DRIVER.id);
  const payload = {
    purpose: 'pickup',
    uri: 'file:///documents/a.jpg',
    takenAt: '2027-01-16T15:00:00Z',
    position: null,
  };
  httpMock.onPost(/photos$/).networkErrorOnce();
  httpMock.onPost(/photos$/).reply(200, buildPhoto());
  configureApiClient(adapters.apiUrl);
  startSession({ token: 'driver-token', user: DRIVER });

  await queue.enqueue({ id: 'photo-a', kind: 'job_photo', groupId: 'job-a', payload });
  await queue.enqueue({ id: 'photo-b', kind: 'job_photo', groupId: 'job-b', payload });
  await queue.drain();

  expect(httpMock.history.post.map(({ url, data }) => [url, data.get('id')])).toEqual([
    ['/jobs/job-a/photos', 'photo-a'],
    ['/jobs/job-a/photos', 'photo-a'],
    ['/jobs/job-b/photos', 'photo-b'],
  ]);
});
