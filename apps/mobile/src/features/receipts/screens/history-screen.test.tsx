import type { JobResponse } from '@longbed/api-client';
import { screen } from '@testing-library/react-native';

import { buildJob } from '@/testing/builders';
import { httpMock } from '@/testing/http';
import { getCurrentRoute, pressButton, renderScreen } from '@/testing/render';

import { HistoryScreen } from './history-screen';

const paidJob = buildJob({ status: 'paid', paymentStatus: 'captured', chargeCents: 7600 });

/** Serves one job a page, whose cursor is its index. Every filter but "all" is empty. */
function renderHistory(...jobs: JobResponse[]) {
  httpMock.onGet(/^\/jobs/).reply(({ url = '', params }) => {
    const query = { ...Object.fromEntries(new URLSearchParams(url.split('?')[1])), ...params };
    const index = Number(query.cursor ?? 0);
    const items = query.filter === 'all' ? jobs.slice(index, index + 1) : [];
    return [200, { items, nextCursor: items.length > 0 && index + 1 < jobs.length ? String(index + 1) : null }];
  });
  renderScreen(HistoryScreen, { routes: ['Job', 'Receipt'] });
}

it('loads the next page under the heading of its month', async () => {
  renderHistory(paidJob, { ...paidJob, id: 'job-2', createdAt: '2026-12-28T10:00:00-05:00' });

  expect(await screen.findByText('December 2026')).toBeOnTheScreen();
});

it('shows the total after the tip and refunds', async () => {
  renderHistory({ ...paidJob, tipCents: 1140, refundedCents: 1500 });

  expect(await screen.findByText('$72.40')).toBeOnTheScreen();
});

it.each([
  [{ paymentStatus: 'payment_failed' }, 'Unpaid'],
  [{ paymentStatus: 'written_off', writtenOffCents: 7600 }, 'Waived'],
  [{ refundedCents: 7600 }, 'Refunded'],
] as const)('labels a job with %p as %p', async (fields, expectedLabel) => {
  renderHistory({ ...paidJob, ...fields });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['Receipt', paidJob],
  ['Job', buildJob({ status: 'scheduled' })],
])('opens %p from a row', async (expectedName, job) => {
  renderHistory(job);

  await pressButton(/Three-seat couch/);

  expect(getCurrentRoute()).toEqual({ name: expectedName, params: { jobId: 'job-1' } });
});

it('names the filter that has no jobs', async () => {
  renderHistory(paidJob);

  await pressButton('Upcoming');

  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
});
