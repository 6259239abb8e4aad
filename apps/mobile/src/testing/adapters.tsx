import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  CameraViewProps,
  DeviceAdapters,
  DeviceImage,
  LocationFix,
  LocationTask,
  NotificationData,
  PermissionStatus,
} from '@/device';

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { lat: 38.9022, lng: -76.9996, heading: 0, accuracyMeters: 5, timestamp: Date.now(), ...overrides };
}

function buildImage(): DeviceImage {
  return { uri: `file:///cache/${randomUUID()}.jpg`, width: 1600, height: 1200 };
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Starts as granted. A request turns `undetermined` into `answer`. */
function createPermission() {
  const permission = {
    status: 'granted' as PermissionStatus,
    answer: 'granted' as PermissionStatus,
    getStatus: jest.fn(async (): Promise<PermissionStatus> => permission.status),
    request: jest.fn(async (): Promise<PermissionStatus> => {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    }),
  };
  return permission;
}

function createStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    removeItem: jest.fn(async (key: string) => void values.delete(key)),
  };
}

function createLocation() {
  const fixes = createEmitter<LocationFix>();
  const location = {
    permission: createPermission(),
    fix: buildFix() as LocationFix | null,
    getCurrentFix: jest.fn(async (): Promise<LocationFix | null> =>
      location.permission.status === 'granted' ? location.fix : null,
    ),
    watchFixes: fixes.subscribe,
    emitFix(fix: LocationFix) {
      location.fix = fix;
      fixes.emit(fix);
    },
  };
  return location;
}

function createBackgroundLocation() {
  const permission = createPermission();
  let definedTask: LocationTask | undefined;
  let hasStarted = false;
  return {
    permission,
    defineTask: (task: LocationTask) => void (definedTask = task),
    startUpdates: jest.fn(async () => {
      if (permission.status !== 'granted') throw new Error(`Background location is ${permission.status}`);
      hasStarted = true;
    }),
    stopUpdates: jest.fn(async () => void (hasStarted = false)),
    hasStartedUpdates: async () => hasStarted,
    runTask: async (fixes: LocationFix[]) => definedTask?.(fixes),
  };
}

function createFiles() {
  const persistedUris = new Set<string>();
  return {
    persistedUris,
    persist: jest.fn(async (uri: string) => {
      const persistedUri = uri.replace('/cache/', '/documents/');
      persistedUris.add(persistedUri);
      return persistedUri;
    }),
    resolveUri: jest.fn((uri: string) => uri),
    remove: jest.fn(async (uri: string) => void persistedUris.delete(uri)),
    getUploadPart: jest.fn(async (uri: string) => new Blob([uri], { type: 'image/jpeg' })),
  };
}

function createAppState() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}

function FakeCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePicture: async () => buildImage() }));
  useEffect(() => onReady(), [onReady]);
  return <View testID="camera" />;
}

/** In-memory adapters whose functions are Jest mocks. The extra members let a test act as the device. */
export function createTestAdapters() {
  const connectivity = createEmitter<boolean>();
  const notificationOpens = createEmitter<NotificationData>();
  const createAsyncMock = () => jest.fn(async (..._args: unknown[]) => {});
  return {
    apiUrl: 'http://api.test',
    // A test reads the props, or calls the handlers with fireEvent, through the test id.
    Map: (props) => <View testID="map" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    location: createLocation(),
    backgroundLocation: createBackgroundLocation(),
    camera: { permission: createPermission(), View: FakeCameraView },
    photos: {
      pickFromLibrary: jest.fn(async () => [buildImage()]),
      compress: jest.fn(async (image: DeviceImage) => image),
    },
    files: createFiles(),
    secureStorage: createStorage(),
    storage: createStorage(),
    connectivity: { subscribe: connectivity.subscribe, setConnected: connectivity.emit },
    appState: createAppState(),
    keepAwake: { activate: createAsyncMock(), deactivate: createAsyncMock() },
    haptics: { play: jest.fn() },
    notifications: {
      permission: createPermission(),
      show: createAsyncMock(),
      dismiss: createAsyncMock(),
      getDeviceToken: jest.fn(async () => ({ token: 'device-token', platform: 'ios' as const })),
      subscribeToOpens: notificationOpens.subscribe,
      open: notificationOpens.emit,
    },
    launcher: {
      openSettings: createAsyncMock(),
      openDirections: createAsyncMock(),
      openDialer: createAsyncMock(),
      share: createAsyncMock(),
    },
    crashReporter: { recordError: jest.fn() },
    createUuid: () => randomUUID(),
  } satisfies Record<keyof DeviceAdapters, unknown> & Pick<DeviceAdapters, 'Map' | 'DatePicker'>;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
