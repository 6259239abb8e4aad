import type { DeviceAdapters } from '@/device';

import { API_URL, PHONE_ID } from '../config';
import type { Handoff } from '../device-state';
import { subscribeToField, useDeviceStore } from '../device-store';
import { camera } from './camera';
import { DatePicker } from './date-picker';
import { backgroundLocation, location } from './location';
import { PreviewMap } from './map';
import { notifications } from './notifications';
import { drawPicture } from './pictures';

const { getState, setState } = useDeviceStore;

function createStorage(name: string): DeviceAdapters['storage'] {
  const prefix = `${PHONE_ID}:${name}:`;
  return {
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

async function recordHandoff(kind: Handoff['kind'], detail: string): Promise<void> {
  setState(({ handoffs }) => ({ handoffs: [...handoffs, { kind, detail }] }));
}

export function createPreviewAdapters(): DeviceAdapters {
  return {
    apiUrl: API_URL,
    Map: PreviewMap,
    DatePicker,
    location,
    backgroundLocation,
    camera,
    notifications,
    // The pictures are drawn within the size limits, and their data URLs need no file.
    photos: {
      pickFromLibrary: async () => [await drawPicture(getState().cameraSubject)],
      compress: async (image) => image,
    },
    files: {
      persist: async (uri) => uri,
      resolveUri: (uri) => uri,
      remove: async () => {},
      getUploadPart: async (uri) => (await fetch(uri)).blob(),
    },
    secureStorage: createStorage('secure'),
    storage: createStorage('storage'),
    connectivity: {
      subscribe(listener) {
        // NetInfo also reports the current state to each new subscriber.
        listener(getState().isConnected);
        return subscribeToField('isConnected', listener);
      },
    },
    appState: {
      isForeground: () => getState().isForeground,
      subscribe: (listener) => subscribeToField('isForeground', listener),
    },
    keepAwake: {
      activate: async () => void setState({ isScreenKeptAwake: true }),
      deactivate: async () => void setState({ isScreenKeptAwake: false }),
    },
    haptics: { play: (effect) => void setState({ lastHaptic: effect }) },
    launcher: {
      openSettings: () => recordHandoff('settings', 'Longbed'),
      openDirections: ({ lat, lng }) => recordHandoff('directions', `${lat},${lng}`),
      openDialer: (phoneNumber) => recordHandoff('dialer', phoneNumber),
      share: (message) => recordHandoff('share', message),
    },
    crashReporter: { recordError: (error) => console.error(error) },
    createUuid: () => crypto.randomUUID(),
  };
}
