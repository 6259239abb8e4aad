import { colorTokens } from '@longbed/shared';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundLocationAdapter } from '@/device';

import { toLocationFix } from './location';
import { createPermission } from './permission';

const LOCATION_TASK_NAME = 'driver-location';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3000,
  // A parked driver must keep reporting, or matching treats them as gone.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'You’re Online',
    notificationBody: 'Longbed is using your location to find and track hauls.',
    notificationColor: colorTokens.dark.accent,
  },
};

/** Approximate access gives a few fixes an hour, kilometers wide, so it counts as a refusal that Settings can undo. */
async function requirePreciseLocation(backgroundPermission: Location.PermissionResponse) {
  if (!backgroundPermission.granted) return backgroundPermission;
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return isApproximate ? { granted: false, canAskAgain: false } : backgroundPermission;
}

const permission = createPermission(
  async () => requirePreciseLocation(await Location.getBackgroundPermissionsAsync()),
  async () => {
    const foregroundPermission = await Location.requestForegroundPermissionsAsync();
    if (!foregroundPermission.granted) return foregroundPermission;
    return requirePreciseLocation(await Location.requestBackgroundPermissionsAsync());
  },
);

function hasStartedUpdates(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
}

export const backgroundLocation: BackgroundLocationAdapter = {
  permission,
  hasStartedUpdates,

  defineTask(task) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
      // iOS reports a lost signal as an error and then resumes by itself.
      if (error) return;
      await task(data.locations.map(toLocationFix).sort((first, second) => first.timestamp - second.timestamp));
    });
  },

  async startUpdates() {
    // expo-location checks only the foreground permission.
    const status = await permission.getStatus();
    if (status !== 'granted') throw new Error(`Background location permission is ${status}; expected granted`);
    // Android throws when updates are restarted from the background.
    if (await hasStartedUpdates()) return;
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, UPDATE_OPTIONS);
  },

  async stopUpdates() {
    // expo-location throws when the task is not registered.
    if (await hasStartedUpdates()) await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
};
