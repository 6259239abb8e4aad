import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFix, createTestAdapters } from '@/testing/adapters';
import { buildPlace, mockList, renderWithDraft, STOPS } from '@/testing/booking';
import { buildJob } from '@/testing/builders';
import { httpMock } from '@/testing/http';
import { emitSocketEvent } from '@/testing/socket';

import { HomeScreen } from './home-screen';

const AREA = { id: 'area-1', name: 'Washington, DC', center: { lat: 38.89, lng: -77.01 } };

function getMapCenter() {
  return screen.getByTestId('map').props.camera.center;
}

beforeEach(() => mockList('/service-areas', [AREA]));

it('asks for location once', async () => {
  const adapters = createTestAdapters();
  adapters.location.permission.status = 'undetermined';

  await renderWithDraft(HomeScreen, {}, { adapters });

  await waitFor(() => expect(screen.getByTestId('map').props.userPosition).not.toBeNull());
  expect(adapters.location.permission.request).toHaveBeenCalledTimes(1);
});

it('centers on a user inside the area', async () => {
  httpMock.onGet(/reverse/).reply(200, buildPlace());

  await renderWithDraft(HomeScreen, {});

  await waitFor(() => expect(getMapCenter()).toEqual({ lat: buildFix().lat, lng: buildFix().lng }));
});

it('centers on the area when the user is outside it', async () => {
  httpMock.onGet(/reverse/).reply(200, buildPlace({ inServiceArea: false }));

  await renderWithDraft(HomeScreen, {});

  await screen.findByText('We haul in Washington, DC');
  expect(getMapCenter()).toEqual(AREA.center);
});

it('centers on the area when location is denied', async () => {
  const adapters = createTestAdapters();
  adapters.location.permission.status = 'denied';

  await renderWithDraft(HomeScreen, {}, { adapters });

  await waitFor(() => expect(getMapCenter()).toEqual(AREA.center));
});

it('lists a saved address once when it is also recent', async () => {
  mockList('/saved-addresses', [{ id: 'address-1', name: 'Home', stop: STOPS.dropoff }]);
  mockList('/recent-addresses', [STOPS.pickup, STOPS.dropoff]);

  await renderWithDraft(HomeScreen, {});

  await screen.findByText('Home');
  await screen.findByText('924 5th St NE');
  expect(screen.getAllByText('7420 12th St NW')).toHaveLength(1);
});

it('updates a job’s card when its status changes', async () => {
  let job = buildJob();
  httpMock.onGet(/filter=open/).reply(() => [200, { items: [job], nextCursor: null }]);
  await renderWithDraft(HomeScreen, {});
  await screen.findByText('Finding driver');

  job = buildJob({ status: 'en_route_pickup', version: 2 });
  await act(async () => emitSocketEvent({ type: 'job.status', jobId: job.id, status: job.status, version: 2 }));

  expect(await screen.findByText('On the way')).toBeOnTheScreen();
});
