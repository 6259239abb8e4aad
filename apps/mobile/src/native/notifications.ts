import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationData, NotificationsAdapter } from '@/device';

import { createPermission } from './permission';
import { resolveOrNull } from './resolve-or-null';

const CHANNEL_ID = 'hauls';
const DEVICE_TOKEN_TIMEOUT_MS = 5000;

/** Android 13 shows no permission prompt until a channel exists. Creating one again changes nothing. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Hauls and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// With no notification handler set, expo-notifications shows nothing while the app is in the foreground.
export const notifications: NotificationsAdapter = {
  permission: createPermission(
    () => Notifications.getPermissionsAsync(),
    async () => {
      await createChannel();
      return Notifications.requestPermissionsAsync();
    },
  ),

  async show({ id, title, body, data }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: 'default' },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  async getDeviceToken() {
    // Registration rejects in a build without Firebase or the push entitlement, and never settles on an offline iPhone.
    const pushToken = await resolveOrNull(Notifications.getDevicePushTokenAsync(), DEVICE_TOKEN_TIMEOUT_MS);
    return pushToken && { token: String(pushToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  subscribeToOpens(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      // Otherwise the next subscriber, after a sign-in, would receive this tap again.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as NotificationData);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
