import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '@/device';

import { appState } from './app-state';
import { backgroundLocation } from './background-location';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crash-reporter';
import { DatePicker } from './date-picker';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { launcher } from './launcher';
import { location } from './location';
import { NativeMap } from './map/native-map';
import { notifications } from './notifications';
import { photos } from './photos';
import { secureStorage } from './secure-storage';

export function createNativeAdapters(configuredApiUrl: string | undefined): DeviceAdapters {
  if (!configuredApiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  const apiUrl = configuredApiUrl.replace(/\/+$/, '');

  return {
    apiUrl,
    Map: NativeMap,
    DatePicker,
    location,
    backgroundLocation,
    camera,
    photos,
    files,
    secureStorage,
    storage: AsyncStorage,
    connectivity: createConnectivity(apiUrl),
    appState,
    keepAwake,
    haptics,
    notifications,
    launcher,
    crashReporter: createCrashReporter(),
    createUuid: randomUUID,
  };
}
