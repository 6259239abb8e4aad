import { useSocketEvent } from '@/realtime/hooks';

import { refreshEarnings } from '../earnings-cache';

/** Keeps every earnings screen current when a fare, a tip or a payout is recorded. */
export function EarningsSync() {
  useSocketEvent('earnings.updated', refreshEarnings);
  return null;
}
