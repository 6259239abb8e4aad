import { screen, waitFor } from '@testing-library/react-native';

import { Banner } from '@/components';
import { buildJob, buildJobDriver } from '@/testing/builders';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { pressButton, renderScreen } from '@/testing/render';
import { emitSocketEvent, openSocket } from '@/testing/socket';

import { JobScreen } from './job-screen';

const CANCEL_PATH = '/jobs/job-1/cancel';
const assignedJob = buildJob({
  version: 2,
  status: 'en_route_pickup',
  driver: buildJobDriver(),
  cancellationFeeCents: 1000,
});

function serveJob(job) {
  httpMock.onGet('/jobs/job-1').reply(200, job);
}

function renderJob(job) {
  if (job) serveJob(job);
  return renderScreen(JobScreen, { params: { jobId: 'job-1' }, routes: ['ActiveJob', 'NewJobWhere'] });
}

function buildCancelledJob(chargeCents) {
  return buildJob({ version: 9, status: 'cancelled', cancellationCause: 'customer', chargeCents });
}

it('shows the slot and the start of the search in the area’s time', async () => {
  renderJob(
    buildJob({
      status: 'scheduled',
      scheduledFor: '2027-01-16T10:30:00-05:00',
      deadlineAt: '2027-01-16T09:30:00-05:00',
    }),
  );

  expect(await screen.findByText('Sat, Jan 16 at 10:30 AM')).toBeOnTheScreen();
  expect(screen.getByText('We start finding your driver at 9:30 AM.')).toBeOnTheScreen();
});

it('moves from Matching to Tracking when a driver accepts', async () => {
  renderJob(buildJob());
  await screen.findByText('Finding your driver');
  serveJob(assignedJob);

  await emitSocketEvent({ type: 'job.status', jobId: 'job-1', status: 'en_route_pickup', version: 2 });

  expect(await screen.findByText('Dana is on the way')).toBeOnTheScreen();
});

it('plays a haptic when a driver accepts', async () => {
  const { adapters } = renderJob(buildJob());
  await screen.findByText('Finding your driver');
  serveJob(assignedJob);

  await emitSocketEvent({ type: 'job.status', jobId: 'job-1', status: 'en_route_pickup', version: 2 });

  await waitFor(() => expect(adapters.haptics.play).toHaveBeenCalledWith('success'));
});

it('catches up on a missed event when the socket connects', async () => {
  renderJob(buildJob());
  await screen.findByText('Finding your driver');
  serveJob(assignedJob);

  await openSocket();

  expect(await screen.findByText('Dana is on the way')).toBeOnTheScreen();
});

it('searches again after Keep Waiting', async () => {
  httpMock.onPost('/jobs/job-1/keep-waiting').reply(200, buildJob({ version: 2 }));
  renderJob(buildJob({ status: 'unmatched' }));

  await pressButton('Keep Waiting');

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
});

it('cancels an unmatched job without a second question', async () => {
  httpMock.onPost(CANCEL_PATH).reply(200, buildCancelledJob(0));
  renderJob(buildJob({ status: 'unmatched' }));

  await pressButton('Cancel · no charge');

  expect(await screen.findByText('No charge')).toBeOnTheScreen();
});

it('names the fee before cancelling an assigned job', async () => {
  httpMock.onPost(CANCEL_PATH).reply(200, buildCancelledJob(1000));
  renderJob(assignedJob);

  await pressButton('Cancel · $10 fee');
  await pressButton('Cancel and pay $10');

  await screen.findByText('$10 charge');
  expect(getSentBodies(CANCEL_PATH)).toEqual([{ expectedFeeCents: 1000 }]);
});

it('sends nothing when the user keeps the haul', async () => {
  renderJob(assignedJob);

  await pressButton('Cancel · $10 fee');
  await pressButton('Keep my haul');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel · $10 fee' })).toBeEnabled());
  expect(getSentBodies(CANCEL_PATH)).toEqual([]);
});

it('asks again when a driver accepted while the user was cancelling', async () => {
  httpMock.onPost(CANCEL_PATH).replyOnce(409, buildError('cancellation_fee_changed'));
  httpMock.onPost(CANCEL_PATH).replyOnce(200, buildCancelledJob(1000));
  renderJob(buildJob());
  await pressButton('Cancel · no charge');
  serveJob(assignedJob);

  await pressButton('Cancel haul');
  await screen.findByText('A driver just accepted, so cancelling now costs $10.');
  await pressButton('Cancel and pay $10');

  await screen.findByText('Haul cancelled');
  expect(getSentBodies(CANCEL_PATH)).toEqual([{ expectedFeeCents: 0 }, { expectedFeeCents: 1000 }]);
});

it('offers Retry when a cancellation does not reach the server', async () => {
  httpMock.onPost(CANCEL_PATH).networkErrorOnce().onPost(CANCEL_PATH).reply(200, buildCancelledJob(0));
  renderJob(buildJob({ status: 'unmatched' }));

  await pressButton('Cancel · no charge');
  await pressButton('Retry');

  expect(await screen.findByText('Haul cancelled')).toBeOnTheScreen();
});

it('starts a new booking from a job that was cancelled without a charge', async () => {
  renderJob(buildCancelledJob(0));

  await pressButton('Book again');

  expect(await screen.findByText('NewJobWhere screen')).toBeOnTheScreen();
});

it('offers no cancellation once the item is loaded', async () => {
  renderJob({ ...assignedJob, status: 'loaded' });

  await screen.findByText('Dana has your item');

  expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();
});

it('offers Retry when the job fails to load', async () => {
  httpMock.onGet('/jobs/job-1').networkError();
  renderJob();
  await screen.findByText('No connection');
  serveJob(buildJob());

  await pressButton('Retry');

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
});

it('sends the job’s driver to Active Job', async () => {
  renderJob({ ...assignedJob, viewerRole: 'driver' });

  expect(await screen.findByText('ActiveJob screen')).toBeOnTheScreen();
});

it('drops the error of an action whose lost response turns out to have succeeded', async () => {
  httpMock.onPost('/jobs/job-1/keep-waiting').networkError();
  renderJob(buildJob({ status: 'unmatched' }));
  await screen.findByText('No driver yet');
  serveJob(buildJob({ version: 2 }));

  await pressButton('Keep Waiting');

  await screen.findByText('Finding your driver');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('explains a refused cancellation in a toast, and leaves no banner on the job', async () => {
  httpMock.onPost(CANCEL_PATH).reply(409, buildError('job_state_changed'));
  renderJob(assignedJob);
  await pressButton('Cancel · $10 fee');
  serveJob({ ...assignedJob, version: 3, status: 'loaded' });

  await pressButton('Cancel and pay $10');

  await screen.findByText('Dana has your item');
  expect(screen.getByText(/This haul just moved on/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Banner)).toBeNull();
});

it('does not label the settled charge of a cancelled job as a fee', async () => {
  renderJob(buildCancelledJob(4000));

  expect(await screen.findByText('Charge')).toBeOnTheScreen();
  expect(screen.queryByText('Cancellation fee')).toBeNull();
});
