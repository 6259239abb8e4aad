import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { createTestAdapters } from '@/testing/adapters';
import { buildJob, buildJobDriver, buildPhoto } from '@/testing/builders';
import { httpMock } from '@/testing/http';
import { pressButton, renderScreen } from '@/testing/render';
import { dropSocket, emitSocketEvent } from '@/testing/socket';

import { JobScreen } from './job-screen';

const NOW = '2027-01-16T14:34:00-05:00';
const LINK_PATH = '/jobs/job-1/tracking-link';
const ETA = { stop: 'pickup', arrivesAt: '2027-01-16T14:41:00-05:00', polyline: 'wamlFn}}tMkhNvqD', computedAt: NOW };

function buildPosition(lat, recordedAt = NOW) {
  return { lat, lng: -77, heading: 0, recordedAt };
}

function serveJob(overrides) {
  const job = buildJob({
    status: 'en_route_pickup',
    assignedAt: '2027-01-16T14:32:00-05:00',
    driver: buildJobDriver(),
    driverPosition: buildPosition(38.91),
    eta: ETA,
    ...overrides,
  });
  httpMock.onGet('/jobs/job-1').reply(200, job);
}

async function renderTracking(overrides = {}, adapters = createTestAdapters()) {
  serveJob(overrides);
  renderScreen(JobScreen, { params: { jobId: 'job-1' }, adapters });
  await screen.findByText('GH 4821');
  return adapters;
}

function emitPosition(position, overrides = {}) {
  return emitSocketEvent({
    type: 'driver.position',
    jobId: 'job-1',
    position,
    eta: null,
    hasArrived: false,
    ...overrides,
  });
}

function getTruckLatitude() {
  return screen.getByTestId('map').props.truck.getState().position.lat;
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW)));
afterEach(() => jest.restoreAllMocks());

it('shows the ETA in minutes and as a time', async () => {
  await renderTracking();

  expect(screen.getByLabelText('7 min away')).toBeOnTheScreen();
  expect(screen.getByText('Arrives at pickup by 2:41 PM')).toBeOnTheScreen();
});

it('moves the truck without re-rendering the map', async () => {
  const Map = jest.fn((props) => <View testID="map" {...props} />);
  await renderTracking({}, { ...createTestAdapters(), Map });
  Map.mockClear();

  await emitPosition(buildPosition(38.92, '2027-01-16T14:34:03-05:00'));

  expect(getTruckLatitude()).toBe(38.92);
  expect(Map).not.toHaveBeenCalled();
});

it('ignores a position that is older than the one shown', async () => {
  await renderTracking();

  await emitPosition(buildPosition(38.8, '2027-01-16T19:33:57Z'));

  expect(getTruckLatitude()).toBe(38.91);
});

it('ignores a position for another job', async () => {
  await renderTracking();

  await emitPosition(buildPosition(38.8, '2027-01-16T14:34:03-05:00'), { jobId: 'job-2' });

  expect(getTruckLatitude()).toBe(38.91);
});

it('shows a replacement driver’s position even if it is older than the previous driver’s', async () => {
  await renderTracking();
  serveJob({
    version: 4,
    assignedAt: NOW,
    driver: buildJobDriver({ firstName: 'Lee' }),
    driverPosition: buildPosition(38.95, '2027-01-16T14:33:52-05:00'),
  });

  await emitSocketEvent({ type: 'job.status', jobId: 'job-1', status: 'en_route_pickup', version: 4 });

  await screen.findByText('Lee is on the way');
  expect(getTruckLatitude()).toBe(38.95);
});

it('announces the arrival', async () => {
  await renderTracking();

  await emitPosition(buildPosition(38.9022), { hasArrived: true });

  expect(screen.getByText('Dana is at the pickup')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Step 2 of 4: Arrived' })).toBeOnTheScreen();
});

it('replaces the ETA with the time of the last position when that is stale', async () => {
  await renderTracking({ driverPosition: buildPosition(38.91, '2027-01-16T14:30:00-05:00') });

  expect(screen.getByText('Location last updated at 2:30 PM')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/min away/)).toBeNull();
});

it('keeps the last position under a Reconnecting notice', async () => {
  await renderTracking();

  await dropSocket();

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  expect(getTruckLatitude()).toBe(38.91);
});

it('shows the unread count on the chat button', async () => {
  httpMock.onGet('/messages/unread').reply(200, { jobs: { 'job-1': 2 }, supportThreads: {} });

  await renderTracking();

  expect(await screen.findByRole('button', { name: 'Message Dana, 2 unread' })).toBeOnTheScreen();
});

it('opens a pickup photo in the viewer', async () => {
  await renderTracking({ status: 'loaded', photos: [buildPhoto(), buildPhoto({ id: 'photo-2' })] });

  await pressButton('View photo 2');

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

it('offers no replacement before the driver is a no-show', async () => {
  await renderTracking({ driverReplaceableAt: '2027-01-16T14:39:00-05:00' });

  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
});

it('replaces a no-show', async () => {
  httpMock.onPost('/jobs/job-1/replace-driver').reply(200, buildJob({ version: 3 }));
  await renderTracking({ driverReplaceableAt: '2027-01-16T14:33:00-05:00' });

  await pressButton('Replace');
  await pressButton('Replace driver');

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
});

it('shares the tracking link', async () => {
  httpMock.onPost(LINK_PATH).reply(200, { url: 'https://longbed.test/track/#secret' });
  const { launcher } = await renderTracking();

  await pressButton('Share tracking');
  await pressButton('Share link');

  await waitFor(() =>
    expect(launcher.share).toHaveBeenCalledWith('Follow my Longbed delivery: https://longbed.test/track/#secret'),
  );
});
