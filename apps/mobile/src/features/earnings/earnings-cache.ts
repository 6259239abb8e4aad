import { invalidateOperations } from '@/api/query-client';

export function refreshEarnings(): Promise<void> {
  return invalidateOperations('getEarnings', 'getEarningsWeek', 'listPayouts', 'getPayout');
}
