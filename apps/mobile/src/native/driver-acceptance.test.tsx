import { act, screen, waitFor } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { DriverHomeScreen } from '@/features/driver/screens/driver-home-screen';
import { defineLocationTask } from '@/features/location/location-task';
import { initializeServices } from '@/services';
import { createTestAdapters } from '@/testing/adapters';
import { buildDriverJob, buildOffer, DRIVER, mockDriverServer, renderDriverScreen } from '@/testing/driver';
import { getSentBodies } from '@/testing/http';
import { mockKeepAwakeModule } from '@/testing/keep-awake-module';
import { pressButton } from '@/testing/render';
import { emitSocketEvent } from '@/testing/socket';

import { backgroundLocation } from './background-location';
import { keepAwake } from './keep-awake';
import { location } from './location';

jest.mock('expo-keep-awake');
jest.mock('expo-location');
jest.mock('expo-task-manager');

function buildPosition(timestamp = Date.now()) {
  return { timestamp, coords: { latitude: 38.9, longitude: -77, heading: 90, speed: 8, accuracy: 5 } };
}

/** Launches the app with the production location and wake lock adapters, as its entry point does. */
async function launchApp() {
  const adapters = { ...createTestAdapters(), location, backgroundLocation, keepAwake };
  await adapters.secureStorage.setItem('session', JSON.stringify({ token: 'test-token', user: DRIVER }));
  await initializeServices(adapters);
  defineLocationTask(adapters);
  return renderDriverScreen(DriverHomeScreen, adapters);
}

function deliverLocation(timestamp) {
  const [, runNativeTask] = TaskManager.defineTask.mock.lastCall;
  return act(() => runNativeTask({ data: { locations: [buildPosition(timestamp)] } }));
}

beforeEach(() => {
  const granted = { granted: true, canAskAgain: true };
  let hasStarted = false;
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(granted);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(granted);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(granted);
  Location.requestBackgroundPermissionsAsync.mockResolvedValue(granted);
  Location.getLastKnownPositionAsync.mockResolvedValue(buildPosition());
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => hasStarted);
  Location.startLocationUpdatesAsync.mockImplementation(async () => (hasStarted = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => (hasStarted = false));
});

afterEach(() => jest.useRealTimers());

it('acceptance 9: Go Offline stops expo-location, the pings and the offers', async () => {
  const server = mockDriverServer();
  await launchApp();
  await pressButton('Go Online');
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1));
  await deliverLocation(Date.now());
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('driver-location', expect.any(Object));
  expect(getSentBodies('/driver/pings')).toHaveLength(1);

  await pressButton('Go Offline');
  await waitFor(() => expect(server.isOnline).toBe(false));
  await deliverLocation(Date.now() + 60_000);
  await emitSocketEvent({ type: 'offer.new', offer: buildOffer() });

  expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual([['driver-location']]);
  expect(getSentBodies('/driver/pings')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('acceptance 12: expo-keep-awake holds the screen on through 5 idle minutes, until the job ends', async () => {
  jest.useFakeTimers();
  const keepAwakeState = mockKeepAwakeModule();
  const server = mockDriverServer({ job: buildDriverJob() });
  const { adapters } = await launchApp();
  await screen.findByRole('button', { name: 'Back to your haul' });

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect(keepAwakeState.isScreenKeptOn).toBe(true);
  expect(KeepAwake.activateKeepAwakeAsync.mock.calls).toEqual([['active-job']]);
  // The one call precedes the activation, and clears a stale tag.
  expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual([['active-job']]);
  server.job = buildDriverJob({ status: 'cancelled', version: 2 });
  await act(async () => adapters.appState.setForeground(true));
  await waitFor(() => expect(keepAwakeState.isScreenKeptOn).toBe(false));
  expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual([['active-job'], ['active-job']]);
});
