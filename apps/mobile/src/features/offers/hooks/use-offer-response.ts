import { respondToOffer, type OfferResponse } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';

import { getErrorCode } from '@/api/errors';
import { useDevice } from '@/device';
import { useDriverService } from '@/features/driver/hooks/use-driver';

/** Accept is never queued: a late one would commit the driver to a job they have forgotten. */
export function useOfferResponse(offer: OfferResponse) {
  const { haptics } = useDevice();
  const driver = useDriverService();
  const path = { offer_id: offer.id };

  const acceptance = useMutation({
    mutationFn: async () => (await respondToOffer({ path, body: { response: 'accept' } })).data,
    onSuccess({ job }) {
      if (!job) return driver.closeOffer(offer.id, 'cancelled');
      haptics.play('success');
      driver.commitChange();
      driver.assignJob(job);
    },
    onError(error) {
      haptics.play('error');
      if (getErrorCode(error) === 'offer_closed') driver.closeOffer(offer.id, 'expired');
      // The server may have accepted although its response was lost.
      void driver.sync();
    },
  });

  function declineOffer() {
    driver.closeOffer(offer.id, 'dismissed');
    // A decline that never arrives has the same effect once the offer expires.
    respondToOffer({ path, body: { response: 'decline' } }).catch(() => {});
  }

  return { acceptance, declineOffer };
}
