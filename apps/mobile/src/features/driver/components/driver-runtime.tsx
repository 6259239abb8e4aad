import { useActiveJobRedirect } from '@/features/active-job/hooks/use-active-job-redirect';
import { useWakeLock } from '@/features/active-job/hooks/use-wake-lock';
import { usePositionWatcher } from '@/features/location/hooks/use-position';
import { OfferOverlay } from '@/features/offers/components/offer-overlay';
import { isDriver, useCurrentUser } from '@/session/session-store';

import { useDriverSync } from '../hooks/use-driver-sync';

/** Everything that runs for a driver on every screen, in either mode. */
export function DriverRuntime() {
  return isDriver(useCurrentUser()) ? <DriverMounts /> : null;
}

function DriverMounts() {
  useDriverSync();
  usePositionWatcher();
  useWakeLock();
  useActiveJobRedirect();

  return <OfferOverlay />;
}
