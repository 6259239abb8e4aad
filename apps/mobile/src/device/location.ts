import type { Coordinate } from '@longbed/shared';

import type { Permission } from './permission';
import type { Unsubscribe } from './system';

export type LocationFix = Coordinate & {
  /** Degrees clockwise from north, or null when unknown. */
  heading: number | null;
  accuracyMeters: number | null;
  /** Milliseconds since the epoch, by the device's clock. */
  timestamp: number;
};

export type LocationAdapter = {
  permission: Permission;
  /** Resolves to null without permission or without a fix. Never prompts and never rejects. */
  getCurrentFix: () => Promise<LocationFix | null>;
  /** Reports fixes while the app is in the foreground. Reports nothing without permission. */
  watchFixes: (listener: (fix: LocationFix) => void) => Unsubscribe;
};

/** Receives a batch of fixes, oldest first. The system may suspend the app once the promise settles. */
export type LocationTask = (fixes: LocationFix[]) => Promise<void>;

export type BackgroundLocationAdapter = {
  /** "Always" access with precise location. A request asks for foreground access first. */
  permission: Permission;
  /** Call it once at module scope of the entry point, since a headless start mounts no component. */
  defineTask: (task: LocationTask) => void;
  /**
   * Runs the task in the foreground and the background: about every 3 s on Android and at the system's own rate on
   * iOS, so the task throttles. Does nothing when already started. Rejects without the permission.
   */
  startUpdates: () => Promise<void>;
  /** Does nothing when already stopped. */
  stopUpdates: () => Promise<void>;
  hasStartedUpdates: () => Promise<boolean>;
};
