import { getJobOptions } from '@longbed/api-client';

import { buildJob } from '@/testing/builders';
import { httpMock } from '@/testing/http';
import '@/testing/render';

import { configureApiClient } from './client';
import { applyJobStatusEvent, storeJob } from './job-cache';
import { queryClient } from './query-client';

configureApiClient('http://api.test');
const jobOptions = getJobOptions({ path: { job_id: 'job-1' } });

beforeEach(() => storeJob(buildJob({ version: 3, status: 'loaded' })));

it('drops a stale job from a mutation', () => {
  storeJob(buildJob({ version: 2, status: 'en_route_pickup' }));

  expect(queryClient.getQueryData(jobOptions.queryKey).status).toBe('loaded');
});

it('drops a stale job from a fetch', async () => {
  httpMock.onGet('/jobs/job-1').reply(200, buildJob({ version: 2, status: 'en_route_pickup' }));

  await queryClient.fetchQuery(jobOptions);

  expect(queryClient.getQueryData(jobOptions.queryKey).status).toBe('loaded');
});

it.each([
  { version: 3, expectedIsInvalidated: false },
  { version: 4, expectedIsInvalidated: true },
])('invalidates the job only for a newer event: version=$version', async ({ version, expectedIsInvalidated }) => {
  await applyJobStatusEvent({ type: 'job.status', jobId: 'job-1', status: 'loaded', version });

  expect(queryClient.getQueryState(jobOptions.queryKey).isInvalidated).toBe(expectedIsInvalidated);
});
