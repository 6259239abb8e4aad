import { act, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components';
import { expireSession } from '@/session/session-store';
import { useSignOut } from '@/session/sign-out';
import { buildFix, createTestAdapters } from '@/testing/adapters';
import { buildDriverJob, mockDriverServer, renderDriverScreen, restartAdapters } from '@/testing/driver';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { getCurrentRoute, pressButton } from '@/testing/render';
import { dropSocket, emitSocketEvent, getSentSocketEvents, openSocket } from '@/testing/socket';

import { DriverHomeScreen } from './driver-home-screen';

async function renderOnlineDriver() {
  const server = mockDriverServer({ isOnline: true });
  const view = await renderDriverScreen(DriverHomeScreen);
  await screen.findByText('Looking for hauls near you');
  return { server, ...view };
}

function createUnaskedAdapters(answer = 'granted') {
  const adapters = createTestAdapters();
  Object.assign(adapters.backgroundLocation.permission, { status: 'undetermined', answer });
  return adapters;
}

function waitForTracking({ backgroundLocation }, expectedState) {
  return waitFor(async () => expect(await backgroundLocation.hasStartedUpdates()).toBe(expectedState));
}

it('explains background location before the system prompt, then goes Online', async () => {
  mockDriverServer();
  const { adapters } = await renderDriverScreen(DriverHomeScreen, createUnaskedAdapters());

  await pressButton('Go Online');
  await screen.findByText('Share your location while Online');
  expect(adapters.backgroundLocation.permission.request).not.toHaveBeenCalled();
  await pressButton('Continue');

  await waitForTracking(adapters, true);
  expect(getSentBodies('/driver/online')).toEqual([{ lat: 38.9022, lng: -76.9996 }]);
});

it('stays Offline, with a way to Settings, when the permission is denied', async () => {
  mockDriverServer();
  const { adapters } = await renderDriverScreen(DriverHomeScreen, createUnaskedAdapters('denied'));

  await pressButton('Go Online');
  await pressButton('Continue');
  await pressButton('Open Settings');

  expect(adapters.launcher.openSettings).toHaveBeenCalled();
  expect(getSentBodies('/driver/online')).toEqual([]);
});

it('stays Offline without a position', async () => {
  mockDriverServer();
  const adapters = createTestAdapters();
  adapters.location.fix = null;
  await renderDriverScreen(DriverHomeScreen, adapters);

  await pressButton('Go Online');

  expect(await screen.findByText('We can’t find your location')).toBeOnTheScreen();
});

it('does not queue Go Online: it shows the error with Retry', async () => {
  const server = mockDriverServer();
  const { adapters } = await renderDriverScreen(DriverHomeScreen);
  server.isReachable = false;

  await pressButton('Go Online');
  await screen.findByText(/We can’t reach Longbed/);
  expect(adapters.backgroundLocation.startUpdates).not.toHaveBeenCalled();
  server.isReachable = true;
  await pressButton('Retry');

  await waitForTracking(adapters, true);
  expect(server.isOnline).toBe(true);
});

it('goes back Offline on the server when the location service fails to start', async () => {
  const server = mockDriverServer();
  const { adapters } = await renderDriverScreen(DriverHomeScreen);
  adapters.backgroundLocation.startUpdates.mockRejectedValue(new Error('Location services are off'));

  await pressButton('Go Online');

  await screen.findByRole('button', { name: 'Retry' });
  await waitFor(() => expect(server.isOnline).toBe(false));
});

it('resumes the tracking at launch when the server has the driver Online', async () => {
  const { adapters } = await renderOnlineDriver();

  await waitForTracking(adapters, true);
});

it('stops leftover tracking at launch when the server has the driver Offline', async () => {
  const { adapters, server, unmount } = await renderOnlineDriver();
  unmount();
  server.isOnline = false;

  await renderDriverScreen(DriverHomeScreen, restartAdapters(adapters));

  await waitForTracking(adapters, false);
});

it('sends foreground pings over the socket', async () => {
  const { adapters } = await renderOnlineDriver();
  await openSocket();

  await act(async () => adapters.location.emitFix(buildFix({ lat: 38.91 })));

  expect(getSentSocketEvents()).toMatchObject([{ type: 'location.ping', lat: 38.91, jobId: null }]);
  expect(getSentBodies('/driver/pings')).toEqual([]);
});

it('goes Offline when the permission was revoked in Settings', async () => {
  const { adapters, server } = await renderOnlineDriver();
  adapters.backgroundLocation.permission.status = 'denied';

  await act(async () => adapters.appState.setForeground(true));

  expect(await screen.findByText('Location access was turned off')).toBeOnTheScreen();
  await waitFor(() => expect(server.isOnline).toBe(false));
});

it('stops the tracking at once on Go Offline without a signal, and tells the server later', async () => {
  const { adapters, server } = await renderOnlineDriver();
  server.isReachable = false;

  await pressButton('Go Offline');
  await waitForTracking(adapters, false);
  server.isReachable = true;
  await openSocket();

  await waitFor(() => expect(server.isOnline).toBe(false));
  expect(screen.getByRole('button', { name: 'Go Online' })).toBeOnTheScreen();
});

it('drops a pending Go Offline when the driver goes Online again', async () => {
  const { server } = await renderOnlineDriver();
  server.isReachable = false;
  await pressButton('Go Offline');
  server.isReachable = true;

  await pressButton('Go Online');
  await screen.findByRole('button', { name: 'Go Offline' });
  await openSocket();

  expect(server.isOnline).toBe(true);
});

it('resumes a job that the server assigned just before Go Offline', async () => {
  const { adapters, server } = await renderOnlineDriver();
  server.job = buildDriverJob();
  httpMock.onPost('/driver/offline').reply(409, buildError('job_in_progress'));

  await pressButton('Go Offline');

  await screen.findByRole('button', { name: 'Back to your haul' });
  await waitForTracking(adapters, true);
});

it('stops the tracking when the session ends', async () => {
  const { adapters, unmount } = await renderOnlineDriver();

  act(expireSession);
  unmount();

  await waitForTracking(adapters, false);
});

it('opens the job’s summary when it is cancelled while the driver is on another screen', async () => {
  const server = mockDriverServer({ job: buildDriverJob() });
  await renderDriverScreen(DriverHomeScreen);
  await screen.findByRole('button', { name: 'Back to your haul' });
  server.job = buildDriverJob({ status: 'cancelled', version: 2 });

  await openSocket();

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'ActiveJob', params: { jobId: 'job-1' } }));
});

it('sends a driver whose insurance expired to renew it, instead of Online', async () => {
  mockDriverServer();
  httpMock
    .onGet('/driver-applications/me')
    .reply(200, { profile: { status: 'suspended', suspensionCause: 'insurance' } });
  await renderDriverScreen(DriverHomeScreen);

  await pressButton('Update insurance');

  expect(getCurrentRoute().name).toBe('ApplyToDrive');
});

it('refuses to sign out during a job', async () => {
  function SignOutButton() {
    const signOut = useSignOut();
    return <Button label="Sign out" onPress={() => signOut.mutate()} />;
  }
  mockDriverServer({ job: buildDriverJob() });
  const { adapters } = await renderDriverScreen(SignOutButton);
  await waitForTracking(adapters, true);

  await pressButton('Sign out');

  expect(await screen.findByText('You can sign out once your haul is complete and sent.')).toBeOnTheScreen();
});

it('reports a lost signal once while work is queued', async () => {
  const server = mockDriverServer({ isOnline: true });
  const adapters = createTestAdapters();
  const entry = { id: 'complete', kind: 'job_complete', groupId: 'job-1', payload: {}, errorCode: null };
  await adapters.storage.setItem('offline-queue:driver-1', JSON.stringify([entry]));
  httpMock.onPost('/jobs/job-1/complete').networkError();
  await renderDriverScreen(DriverHomeScreen, adapters);
  await screen.findByRole('button', { name: 'Go Offline' });
  server.isReachable = false;

  await dropSocket();

  expect(screen.getByText(/^No signal/)).toHaveTextContent('No signal. “Mark Complete” will send when you’re back.');
});

describe('with a second phone', () => {
  it('leaves the driver Online when this phone lacks the permission', async () => {
    mockDriverServer({ otherSession: 'online' });
    const adapters = createTestAdapters();
    adapters.backgroundLocation.permission.status = 'denied';

    await renderDriverScreen(DriverHomeScreen, adapters);

    await screen.findByText('You’re Online on another phone');
    expect(getSentBodies('/driver/offline')).toEqual([]);
  });

  it('stops the tracking when the other phone takes over', async () => {
    const { adapters, server } = await renderOnlineDriver();
    await waitForTracking(adapters, true);
    Object.assign(server, { isOnline: false, otherSession: 'online' });

    await emitSocketEvent({ type: 'user.updated' });

    await screen.findByText('You’re Online on another phone');
    await waitForTracking(adapters, false);
  });

  it('lets a suspended driver take over the job that they must finish', async () => {
    const server = mockDriverServer({ otherSession: 'on_job' });
    server.job = buildDriverJob();
    httpMock.onGet('/driver-applications/me').reply(200, { profile: { status: 'suspended', suspensionCause: 'ops' } });
    await renderDriverScreen(DriverHomeScreen);

    await pressButton('Switch to this phone');

    expect(await screen.findByRole('button', { name: 'Back to your haul' })).toBeOnTheScreen();
  });
});
