import { getEarningsOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

/** Today's totals, the next payout and the bank account. */
export function useEarnings() {
  return useQuery(getEarningsOptions());
}
