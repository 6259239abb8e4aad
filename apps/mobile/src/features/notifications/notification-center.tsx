import { registerDevice } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '@/device';
import { useSocketEvent } from '@/realtime/hooks';

import { openPath } from './open-path';
import { useEventNotifications } from './use-event-notifications';

/** Registers the device for push messages, raises local notifications, and opens the screen of a tapped one. */
export function NotificationCenter() {
  const { notifications, crashReporter } = useDevice();

  // A query runs again after each reconnect, which covers a failed attempt and a rotated token.
  useQuery({
    queryKey: ['device-registration'],
    meta: { isTransient: true },
    async queryFn() {
      const deviceToken = await notifications.getDeviceToken();
      if (deviceToken) await registerDevice({ body: { token: deviceToken.token } });
      return deviceToken;
    },
  });

  useEffect(() => notifications.subscribeToOpens(({ path }) => openPath(path ?? '')), [notifications]);

  // The prompt makes sense to a customer who has just booked. A driver sees it on Go Online.
  useSocketEvent('job.status', async ({ status }) => {
    const isNewBooking = status === 'searching' || status === 'scheduled';
    if (isNewBooking && (await notifications.permission.getStatus()) === 'undetermined') {
      await notifications.permission.request().catch(crashReporter.recordError);
    }
  });

  useEventNotifications();

  return null;
}
