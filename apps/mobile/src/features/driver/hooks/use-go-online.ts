import { useMutation } from '@tanstack/react-query';

import { useDevice, usePermission } from '@/device';
import { usePositionStore } from '@/features/location/hooks/use-position';

import { explainLocationAccess } from '../components/location-explanation';
import type { LocationProblem } from '../components/location-problem-banner';
import { useDriverService, useDriverState } from './use-driver';

export function useGoOnline() {
  const { backgroundLocation, notifications, haptics, crashReporter } = useDevice();
  const driver = useDriverService();
  const { getCurrentPosition } = usePositionStore();
  const permission = usePermission(backgroundLocation.permission);
  const wasPermissionRevoked = useDriverState((state) => state.wasPermissionRevoked);

  async function obtainPermission(): Promise<boolean> {
    const needsPrompt = (await backgroundLocation.permission.getStatus()) === 'undetermined';
    if (needsPrompt && !(await explainLocationAccess())) return false;
    return (await permission.request()) === 'granted';
  }

  const mutation = useMutation({
    async mutationFn(): Promise<'online' | 'not_permitted' | 'no_fix'> {
      if (!(await obtainPermission())) return 'not_permitted';
      // This prompt comes first, so that it never covers an offer.
      await notifications.permission.request().catch(crashReporter.recordError);
      const position = await getCurrentPosition();
      if (!position) return 'no_fix';
      await driver.goOnline(position);
      return 'online';
    },
    onSuccess: (outcome) => haptics.play(outcome === 'online' ? 'success' : 'warning'),
  });

  function getLocationProblem(): LocationProblem | null {
    if (wasPermissionRevoked && permission.status !== 'granted') return 'revoked';
    if (permission.status === 'denied') return 'denied';
    return mutation.data === 'no_fix' ? 'no_fix' : null;
  }

  return {
    goOnline: () => mutation.mutate(),
    isPending: mutation.isPending,
    error: mutation.error,
    locationProblem: getLocationProblem(),
    /** Only the Settings app can grant the permission now. */
    isBlocked: permission.status === 'denied',
  };
}
