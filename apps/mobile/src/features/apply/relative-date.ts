import dayjs, { type ManipulateType } from 'dayjs';

import { getServerNow } from '@/api/server-clock';

/** Returns today plus `amount` of `unit`, as YYYY-MM-DD. */
export function getRelativeDate(amount: number, unit: ManipulateType): string {
  return dayjs(getServerNow()).add(amount, unit).format('YYYY-MM-DD');
}
