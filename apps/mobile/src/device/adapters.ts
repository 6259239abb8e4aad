import type { MapScene } from '@longbed/shared';
import type { ComponentType } from 'react';

import type { BackgroundLocationAdapter, LocationAdapter } from './location';
import type { NotificationsAdapter } from './notifications';
import type { CameraAdapter, FilesAdapter, PhotosAdapter } from './photos';
import type {
  AppStateAdapter,
  ConnectivityAdapter,
  CrashReporterAdapter,
  DatePickerProps,
  HapticsAdapter,
  KeepAwakeAdapter,
  LauncherAdapter,
  StorageAdapter,
} from './system';

/** Every device capability that the app uses. The entry point hands them to `<App>`. */
export type DeviceAdapters = {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  /** Fills its parent and follows the system's color scheme. */
  Map: ComponentType<MapScene>;
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationAdapter;
  backgroundLocation: BackgroundLocationAdapter;
  camera: CameraAdapter;
  photos: PhotosAdapter;
  files: FilesAdapter;
  /** The keychain. A read can reject while the phone is locked, which does not mean that the value is gone. */
  secureStorage: StorageAdapter;
  /** Holds 6 MB in all on Android, so it is for metadata and never for photos. A user's keys end in `:<userId>`. */
  storage: StorageAdapter & { getAllKeys: () => Promise<readonly string[]> };
  connectivity: ConnectivityAdapter;
  appState: AppStateAdapter;
  keepAwake: KeepAwakeAdapter;
  haptics: HapticsAdapter;
  notifications: NotificationsAdapter;
  launcher: LauncherAdapter;
  crashReporter: CrashReporterAdapter;
  /** Returns a random UUID, for idempotency keys and client-side ids. */
  createUuid: () => string;
};
