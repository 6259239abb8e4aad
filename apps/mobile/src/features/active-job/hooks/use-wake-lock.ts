import { useEffect } from 'react';

import { useDevice } from '@/device';

import { useJobInProgress } from './use-job-in-progress';

/** Keeps the screen on from Accept to Mark Complete. */
export function useWakeLock(): void {
  const { keepAwake, crashReporter } = useDevice();
  const hasJob = useJobInProgress() !== null;

  useEffect(() => {
    if (!hasJob) return;
    keepAwake.activate().catch(crashReporter.recordError);
    return () => void keepAwake.deactivate();
  }, [crashReporter, hasJob, keepAwake]);
}
