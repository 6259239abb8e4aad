import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { backgroundLocation } from './background-location';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };

function buildPosition(timestamp) {
  return { timestamp, coords: { latitude: 38.9, longitude: -77, heading: 90, speed: 8, accuracy: 5 } };
}

function defineTask() {
  const task = jest.fn();
  backgroundLocation.defineTask(task);
  return { task, runNativeTask: TaskManager.defineTask.mock.lastCall[1] };
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
});

it('starts updates that continue while parked, in a foreground service', async () => {
  await backgroundLocation.startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'driver-location',
    expect.objectContaining({
      accuracy: Location.Accuracy.High,
      timeInterval: 3000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'You’re Online' }),
    }),
  );
});

it('does not restart updates that are running', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await backgroundLocation.startUpdates();

  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('refuses to start without the background permission', async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);

  await expect(backgroundLocation.startUpdates()).rejects.toThrow('permission is denied');
});

it('does not stop updates that were never started', async () => {
  await backgroundLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('skips the background prompt when foreground access is refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await backgroundLocation.permission.request()).toBe('denied');
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

it('hands the task its fixes oldest first', async () => {
  const { task, runNativeTask } = defineTask();

  await runNativeTask({ data: { locations: [buildPosition(2000), buildPosition(1000)] }, error: null });

  expect(task.mock.lastCall[0].map((fix) => fix.timestamp)).toEqual([1000, 2000]);
});

it('does not run the task for a location error', async () => {
  const { task, runNativeTask } = defineTask();

  await runNativeTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(task).not.toHaveBeenCalled();
});

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'treats approximate location as denied: %j',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

    expect(await backgroundLocation.permission.getStatus()).toBe('denied');
  },
);
