import type { OpsPayoutSummary, PayoutStatus } from '@longbed/api-client';

import type { StatusLook } from '@/components';
import { getPersonName } from '@/format';

export const PAYOUT_STATUS_LOOKS: Record<PayoutStatus, StatusLook> = {
  pending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function formatAccount({ account }: OpsPayoutSummary): string {
  return account ? `${account.bankName} •••• ${account.lastFour}` : 'No bank account';
}

export function getDriverName({ driverName }: OpsPayoutSummary): string {
  return getPersonName({ displayName: driverName });
}
