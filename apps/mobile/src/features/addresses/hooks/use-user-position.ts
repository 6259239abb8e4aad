import { useQuery, useQueryClient } from '@tanstack/react-query';

import { confirm, showToast } from '@/components';
import { useDevice, type LocationFix } from '@/device';

const POSITION_QUERY_KEY = ['userPosition'];
const POSITION_LIFETIME_MS = 60_000;

type UserPosition = {
  /** Null without permission or a fix. Reading it never prompts. */
  position: LocationFix | null;
  refreshPosition: () => void;
  /** For a tap: asks for permission if needed and takes a new fix. Tells the user why when it resolves to null. */
  locateUser: () => Promise<LocationFix | null>;
};

export function useUserPosition(): UserPosition {
  const { location, launcher } = useDevice();
  const queryClient = useQueryClient();
  const { data = null, refetch } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => location.getCurrentFix(),
    staleTime: POSITION_LIFETIME_MS,
    meta: { isTransient: true },
  });

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: 'Location is off',
      message: 'Allow location for Longbed to center the map and fill in your address. You can also just type it.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) await launcher.openSettings();
  }

  async function locateUser() {
    if ((await location.permission.request()) !== 'granted') {
      await offerSettings();
      return null;
    }
    const fix = await location.getCurrentFix();
    if (fix) queryClient.setQueryData(POSITION_QUERY_KEY, fix);
    else showToast('We couldn’t find your location. Try again in a moment.', 'warning');
    return fix;
  }

  return { position: data, refreshPosition: refetch, locateUser };
}
