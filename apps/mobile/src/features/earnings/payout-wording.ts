import type { PayoutAccountResponse, PayoutStatus } from '@longbed/api-client';
import type { Tone } from '@longbed/shared';

import { maskNumber } from '@/features/payments/card-format';

export const payoutPills: Record<PayoutStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function formatAccount({ bankName, lastFour }: PayoutAccountResponse): string {
  return maskNumber(bankName, lastFour);
}

export function describeDestination(account: PayoutAccountResponse | null): string {
  return account ? `To ${formatAccount(account)}` : 'No bank account on file';
}
