import { invalidateOperations } from '@/api/query-client';
import { showToast } from '@/components';
import { useDevice } from '@/device';
import { navigationRef } from '@/navigation/navigation-ref';

import { useDraftStore } from './use-draft';

/** Returns the function that ends a booking whose job exists. Only its first call for a Confirm has an effect. */
export function useFinishBooking(): (jobId: string) => void {
  const { haptics } = useDevice();
  const store = useDraftStore();

  return (jobId) => {
    if (!store.getState().pendingConfirmation) return;

    const routes = navigationRef.getRootState()?.routes ?? [];
    if (routes.some(({ name }) => name === 'NewJobWhere')) {
      // The same key keeps Home and its map mounted.
      navigationRef.reset({
        routes: [
          { name: 'Main', key: routes[0]?.key },
          { name: 'Job', params: { jobId } },
        ],
      });
    } else {
      showToast('Your haul is booked', 'success');
    }
    store.resetDraft({ pendingConfirmation: null });
    haptics.play('success');
    void invalidateOperations('listJobs', 'listRecentAddresses');
  };
}
