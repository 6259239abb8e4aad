import type { NotificationsAdapter } from '@/device';

import { PHONE_ID } from '../config';
import { subscribeToField, useDeviceStore } from '../device-store';
import { createPermission, isGranted } from './permissions';

function getOtherNotifications(id: string) {
  return useDeviceStore.getState().notifications.filter((notification) => notification.id !== id);
}

export const notifications: NotificationsAdapter = {
  permission: createPermission('notifications'),

  async show(notification) {
    if (useDeviceStore.getState().isForeground || !isGranted('notifications')) return;
    useDeviceStore.setState({ notifications: [notification, ...getOtherNotifications(notification.id)] });
  },

  dismiss: async (id) => void useDeviceStore.setState({ notifications: getOtherNotifications(id) }),

  getDeviceToken: async () => ({ token: `preview-${PHONE_ID}`, platform: 'ios' }),

  subscribeToOpens: (listener) =>
    subscribeToField('openedNotificationId', (id) => {
      const opened = useDeviceStore.getState().notifications.find((notification) => notification.id === id);
      if (!opened) return;
      useDeviceStore.setState({
        isForeground: true,
        openedNotificationId: null,
        notifications: getOtherNotifications(opened.id),
      });
      listener(opened.data);
    }),
};
