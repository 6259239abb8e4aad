import { useEffect } from 'react';

import { showToast } from '@/components';
import { useDevice } from '@/device';
import { isJobLost } from '@/features/driver/driver-state';
import { useDriverService, useDriverState } from '@/features/driver/hooks/use-driver';
import { navigationRef } from '@/navigation/navigation-ref';
import { setMode } from '@/session/session-store';

/**
 * Opens the driver's job when it is accepted, cancelled or reassigned. It also restores the job at launch, unless a
 * link or a notification has opened another screen.
 */
export function useActiveJobRedirect(): void {
  const { haptics } = useDevice();
  const { store } = useDriverService();
  const assignment = useDriverState((state) => (state.assignment?.isDismissed ? null : state.assignment));
  const jobId = assignment?.job.id;
  const isLost = assignment !== null && isJobLost(assignment);

  useEffect(() => {
    if (jobId === undefined) return;
    const routes = navigationRef.getRootState()?.routes ?? [];
    const jobRouteIndex = routes.findIndex(
      ({ name, params }) => name === 'ActiveJob' && params && 'jobId' in params && params.jobId === jobId,
    );
    const wasJustAccepted = store.getState().offer?.jobId === jobId;

    setMode('driver');
    if (isLost) haptics.play('warning');
    if (jobRouteIndex === -1) {
      if (wasJustAccepted || isLost || routes.length === 1) navigationRef.navigate('ActiveJob', { jobId });
    } else if (isLost && jobRouteIndex < routes.length - 1) {
      // The driver may be typing in the chat or to support, above the job.
      showToast('This haul has ended. Go back for the details.', 'warning');
    }
  }, [haptics, isLost, jobId, store]);
}
