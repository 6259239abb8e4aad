import type { Coordinate } from '@longbed/shared';

import type { LocalNotification, PermissionStatus } from '@/device';

export const PHONE_WINDOW_NAME = 'phone';

export type PermissionName = 'location' | 'backgroundLocation' | 'camera' | 'notifications';

export type CameraSubject = 'empty' | 'small' | 'medium' | 'large' | 'extra_large' | 'document';

export type Handoff = { kind: 'settings' | 'directions' | 'dialer' | 'share'; detail: string };

/** The simulated phone. The control panel and Playwright set it, and the stand-in adapters read and report to it. */
export type DeviceState = {
  /** Null while the GPS has no fix. */
  position: Coordinate | null;
  heading: number | null;
  /** While set, the position follows the roads to it. */
  driveDestination: Coordinate | null;
  permissions: Record<PermissionName, PermissionStatus>;
  isConnected: boolean;
  isForeground: boolean;
  cameraSubject: CameraSubject;
  /** Setting it taps that notification. */
  openedNotificationId: string | null;

  isScreenKeptAwake: boolean;
  isSendingLocation: boolean;
  notifications: LocalNotification[];
  /** What the app has handed to other apps, oldest first. */
  handoffs: Handoff[];
  lastHaptic: string | null;
  /** The stops that the app's map showed last. */
  stops: { pickup?: Coordinate; dropoff?: Coordinate };
};

/** Logan Circle, which is on both the sample map and the real one. */
export const DEFAULT_POSITION: Coordinate = { lat: 38.9096, lng: -77.0287 };

export const INITIAL_DEVICE_STATE: DeviceState = {
  position: DEFAULT_POSITION,
  heading: null,
  driveDestination: null,
  permissions: {
    location: 'undetermined',
    backgroundLocation: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
  },
  isConnected: true,
  isForeground: true,
  cameraSubject: 'large',
  openedNotificationId: null,
  isScreenKeptAwake: false,
  isSendingLocation: false,
  notifications: [],
  handoffs: [],
  lastHaptic: null,
  stops: {},
};

declare global {
  interface Window {
    deviceStore: { getState: () => DeviceState; setState: (changes: Partial<DeviceState>) => void };
  }
}
