import type { BackgroundLocationAdapter, LocationAdapter, LocationFix } from '@/device';

import { subscribeToField, useDeviceStore } from '../device-store';
import { createPermission, isGranted } from './permissions';

const UPDATE_INTERVAL_MS = 3000;

function readFix(): LocationFix | null {
  const { position, heading } = useDeviceStore.getState();
  if (!position || !isGranted('location')) return null;
  return { lat: position.lat, lng: position.lng, heading, accuracyMeters: 5, timestamp: Date.now() };
}

export const location: LocationAdapter = {
  permission: createPermission('location'),
  getCurrentFix: async () => readFix(),
  watchFixes(listener) {
    function reportFix() {
      const fix = readFix();
      if (fix) listener(fix);
    }
    reportFix();
    return subscribeToField('position', reportFix);
  },
};

export const backgroundLocation: BackgroundLocationAdapter = {
  permission: createPermission('backgroundLocation'),

  // As on a phone, updates that were started keep running after the app is restarted.
  defineTask(task) {
    function runTask() {
      const fix = readFix();
      if (fix && useDeviceStore.getState().isSendingLocation && isGranted('backgroundLocation')) void task([fix]);
    }
    setInterval(runTask, UPDATE_INTERVAL_MS);
    subscribeToField('isSendingLocation', () => setTimeout(runTask));
  },

  async startUpdates() {
    if (!isGranted('backgroundLocation')) throw new Error('Background location permission is not granted');
    useDeviceStore.setState({ isSendingLocation: true });
  },
  stopUpdates: async () => void useDeviceStore.setState({ isSendingLocation: false }),
  hasStartedUpdates: async () => useDeviceStore.getState().isSendingLocation,
};
