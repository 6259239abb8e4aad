import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { mockList } from '@/testing/booking';
import { buildJob } from '@/testing/builders';
import { httpMock } from '@/testing/http';
import { buildReceipt } from '@/testing/payments';
import { getCurrentRoute, pressButton, renderScreen } from '@/testing/render';

import { FeedbackReminder } from './feedback-reminder';

function renderReminder(receipt) {
  mockList('/jobs', [
    buildJob({ id: 'job-2', status: 'paid', deliveredAt: '2027-01-14T10:00:00-05:00' }),
    buildJob({ id: 'job-1', status: 'paid', deliveredAt: '2027-01-16T15:22:00-05:00' }),
  ]);
  httpMock.onGet('/jobs/job-1/receipt').reply(200, receipt);
  renderScreen(FeedbackReminder, { routes: ['Job'] });
}

async function waitForReceipt() {
  await waitFor(() => {
    expect(httpMock.history.get.map(({ url }) => url)).toContain('/jobs/job-1/receipt');
    expect(queryClient.isFetching()).toBe(0);
  });
}

it('opens the job that was delivered last', async () => {
  renderReminder(buildReceipt());

  await pressButton(/Your haul has arrived/);

  expect(getCurrentRoute()).toEqual({ name: 'Job', params: { jobId: 'job-1' } });
});

it.each([
  ['the job is rated', { rating: { stars: 5, comment: null } }],
  ['the job can no longer be tipped', { tipOptions: null }],
])('is hidden when %s', async (_title, fields) => {
  renderReminder(buildReceipt(fields));

  await waitForReceipt();

  expect(screen.queryByText('Your haul has arrived')).toBeNull();
});
