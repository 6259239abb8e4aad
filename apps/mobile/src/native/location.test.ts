import * as Location from 'expo-location';

import { location, toLocationFix } from './location';

jest.mock('expo-location');

function buildPosition(coords = {}) {
  return {
    timestamp: 1000.4,
    coords: { latitude: 38.9, longitude: -77, heading: 90, speed: 8, accuracy: 5, ...coords },
  };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

it('converts a position to a fix', () => {
  expect(toLocationFix(buildPosition())).toEqual({
    lat: 38.9,
    lng: -77,
    heading: 90,
    accuracyMeters: 5,
    timestamp: 1000,
  });
});

it.each([
  { heading: -1, speed: -1 },
  { heading: 0, speed: 0 },
])('treats heading=$heading at speed=$speed as unknown', (coords) => {
  expect(toLocationFix(buildPosition(coords)).heading).toBeNull();
});

it('uses a recent position without waiting for the GPS', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(buildPosition());

  expect(await location.getCurrentFix()).toMatchObject({ lat: 38.9, lng: -77 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('has no fix when the permission is missing', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

  expect(await location.getCurrentFix()).toBeNull();
});

it('has no fix when the GPS does not answer in 5 s', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const fix = location.getCurrentFix();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await fix).toBeNull();
});

it('removes a watch that is unsubscribed before it has started', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);

  location.watchFixes(jest.fn())();
  await new Promise(setImmediate);

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it.each([
  { granted: true, canAskAgain: true, expectedStatus: 'granted' },
  { granted: false, canAskAgain: true, expectedStatus: 'undetermined' },
  { granted: false, canAskAgain: false, expectedStatus: 'denied' },
])('reads granted=$granted canAskAgain=$canAskAgain as $expectedStatus', async ({ expectedStatus, ...response }) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.permission.getStatus()).toBe(expectedStatus);
});
