import { createTestAdapters } from '@/testing/adapters';

import { createNativeAdapters } from '.';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-maps', () => ({}));

it('provides every adapter in a build that does not link Firebase', () => {
  const adapters = createNativeAdapters('https://api.example.com');

  const providedNames = Object.keys(adapters).filter((name) => adapters[name]);
  expect(providedNames.sort()).toEqual(Object.keys(createTestAdapters()).sort());
});

it('removes a trailing slash from the API URL', () => {
  expect(createNativeAdapters('https://api.example.com/').apiUrl).toBe('https://api.example.com');
});

it('refuses to start without an API URL', () => {
  expect(() => createNativeAdapters(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
