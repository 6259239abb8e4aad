import type { Coordinate } from '@longbed/shared';

import { showToast } from '@/components';
import { useDevice } from '@/device';

/** Opens the phone's own apps, and says so when it has none. */
export function useHandoff() {
  const { launcher } = useDevice();

  return {
    openDirections: ({ lat, lng }: Coordinate) =>
      launcher
        .openDirections({ lat, lng })
        .catch(() => showToast('We couldn’t open a maps app on this phone.', 'danger')),
    openDialer: (phoneNumber: string) =>
      launcher.openDialer(phoneNumber).catch(() => showToast('This phone can’t place calls.', 'danger')),
  };
}
