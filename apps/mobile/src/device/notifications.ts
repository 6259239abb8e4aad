import type { Permission } from './permission';
import type { Unsubscribe } from './system';

export type NotificationData = Record<string, string>;

export type LocalNotification = {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
};

type DeviceToken = { token: string; platform: 'ios' | 'android' };

export type NotificationsAdapter = {
  permission: Permission;
  /** Shows nothing while the app is in the foreground. */
  show: (notification: LocalNotification) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  /** Resolves to null when the build or the device cannot register for push notifications. */
  getDeviceToken: () => Promise<DeviceToken | null>;
  /** Reports each tap, including the one that launched the app. */
  subscribeToOpens: (listener: (data: NotificationData) => void) => Unsubscribe;
};
