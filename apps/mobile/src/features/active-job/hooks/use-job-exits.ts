import { reportFailedPickup, withdrawFromJob } from '@longbed/api-client';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components';
import { useDriverService } from '@/features/driver/hooks/use-driver';
import { useOfflineQueue } from '@/features/offline-queue/hooks/use-offline-queue';

/** The two ways out of a job before it is loaded. Neither is queued, since the customer is waiting on the outcome. */
export function useJobExits(jobId: string) {
  const navigation = useNavigation();
  const driver = useDriverService();
  const queue = useOfflineQueue();
  const path = { job_id: jobId };

  const withdrawal = useMutation({
    mutationFn: (reason: string) => withdrawFromJob({ path, body: { reason } }),
    async onSuccess() {
      navigation.dispatch(StackActions.popToTop());
      driver.commitChange();
      driver.updateAssignment(jobId, () => ({ isReleased: true, isDismissed: true }));
      showToast('You’ve withdrawn. We’re finding another driver.', 'info');
      await queue.discard(({ groupId }) => groupId === jobId);
    },
    onError: driver.sync,
  });

  const failedPickup = useMutation({
    mutationFn: (reason: string) => reportFailedPickup({ path, body: { reason } }),
    onSuccess: ({ data: job }) => driver.updateJob(job),
    onError: driver.sync,
  });

  return { withdrawal, failedPickup };
}
