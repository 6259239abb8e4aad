import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const OFFER = { id: 'offer', title: 'New haul', body: '$47.60', data: { offerId: '1' } };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

it('shows a notification at once, under its own id', async () => {
  await notifications.show(OFFER);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'offer',
    content: { title: 'New haul', body: '$47.60', data: { offerId: '1' }, sound: 'default' },
    trigger: { channelId: 'hauls' },
  });
});

it('creates a channel on Android only', async () => {
  await notifications.show(OFFER);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

it('reports the tap that launched the app, and clears it', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: OFFER } } });

  notifications.subscribeToOpens(listener);

  expect(listener).toHaveBeenCalledWith({ offerId: '1' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('has no device token when registration fails', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await notifications.getDeviceToken()).toBeNull();
});

it('has no device token when registration does not answer in 5 s', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const deviceToken = notifications.getDeviceToken();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await deviceToken).toBeNull();
});
