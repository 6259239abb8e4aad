import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking, Platform } from 'react-native';

import { appState } from './app-state';
import { createConnectivity } from './connectivity';
import { launcher } from './launcher';
import { secureStorage } from './secure-storage';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

it('stores secrets so that a locked iPhone can read them', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'after-first-unlock',
  });
});

it('probes the API for reachability', () => {
  createConnectivity('https://api.example.com');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example.com/health');
});

it.each([
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports isConnected=$isConnected isInternetReachable=$isInternetReachable as $expected',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createConnectivity('https://api.example.com').subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('does not count an inactive app as backgrounded', () => {
  const listener = jest.fn();
  AppState.currentState = 'active';
  appState.subscribe(listener);

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('opens driving directions in the maps app of the platform', async () => {
  await launcher.openDirections({ lat: 38.9, lng: -77 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=38.9,-77&dirflg=d',
      android: 'https://www.google.com/maps/dir/?api=1&destination=38.9,-77&travelmode=driving',
    }),
  );
});

it('dials only the digits of a phone number', async () => {
  await launcher.openDialer('+1 (202) 555-0142');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12025550142');
});
