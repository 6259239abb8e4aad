import * as Location from 'expo-location';

import type { LocationAdapter, LocationFix } from '@/device';

import { createPermission } from './permission';
import { resolveOrNull } from './resolve-or-null';

const RECENT_FIX_OPTIONS = { maxAge: 10_000, requiredAccuracy: 100 };
// getCurrentPositionAsync has no timeout of its own, and indoors it can wait for minutes.
const CURRENT_FIX_TIMEOUT_MS = 5000;
const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 3000, distanceInterval: 5 };

export function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // Without a course, iOS reports a heading of -1 and Android reports 0 with a speed of 0.
  const hasHeading = coords.heading !== null && coords.heading >= 0 && coords.speed !== 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: hasHeading ? coords.heading : null,
    accuracyMeters: coords.accuracy,
    timestamp: Math.round(timestamp),
  };
}

async function readPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
  return (
    recentPosition ??
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
  );
}

export const location: LocationAdapter = {
  permission: createPermission(
    () => Location.getForegroundPermissionsAsync(),
    () => Location.requestForegroundPermissionsAsync(),
  ),

  getCurrentFix: () => resolveOrNull(readPosition().then(toLocationFix), CURRENT_FIX_TIMEOUT_MS),

  watchFixes(listener) {
    // It rejects without permission or with location services off, and then there is nothing to report.
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (position) =>
      listener(toLocationFix(position)),
    ).catch(() => null);
    return () => void subscription.then((startedSubscription) => startedSubscription?.remove());
  },
};
