import { Linking, Platform, Share } from 'react-native';

import type { LauncherAdapter } from '@/device';

export const launcher: LauncherAdapter = {
  openSettings: () => Linking.openSettings(),

  // Web links open the installed maps app, and the browser when there is none.
  openDirections: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`,
    ),

  openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),

  async share(message) {
    await Share.share({ message });
  },
};
