import { useEffect } from 'react';

import { useDriverService, useDriverState } from '@/features/driver/hooks/use-driver';
import { navigationRef } from '@/navigation/navigation-ref';
import { setMode } from '@/session/session-store';

/** Opens a job when it is accepted, and at launch unless a link or a notification has opened another screen. */
export function useActiveJobRedirect(): void {
  const { store } = useDriverService();
  const jobId = useDriverState(({ assignment }) => (assignment && !assignment.isDismissed ? assignment.job.id : null));

  useEffect(() => {
    if (jobId === null) return;
    const wasJustAccepted = store.getState().offer?.jobId === jobId;
    const isAtHome = navigationRef.getRootState()?.routes.length === 1;
    setMode('driver');
    if (wasJustAccepted || isAtHome) navigationRef.navigate('ActiveJob', { jobId });
  }, [jobId, store]);
}
