import type { JobPaymentStatus, JobResponse, ReceiptResponse } from '@longbed/api-client';
import { formatMoney, joinDetails } from '@longbed/shared';

import type { AmountLine } from '@/components';
import { buildPriceLines } from '@/features/booking/price-lines';
import { getDriverName } from '@/features/job/job-fields';
import { formatCard } from '@/features/payments/card-format';

const chargeStates: Partial<Record<JobPaymentStatus, string>> = {
  capture_pending: 'processing',
  captured: 'paid',
  payment_failed: 'not paid',
};

/** The Receipt's lines: the fare in its parts, what came after it, the total and the cards. */
export function buildReceiptLines(job: JobResponse, receipt: ReceiptResponse): AmountLine[] {
  const amountLines = receipt.lines.flatMap(({ kind, label, amountCents }) =>
    kind === 'fare'
      ? buildPriceLines({ ...job, breakdown: receipt.breakdown })
      : { label: kind === 'tip' ? `Tip for ${getDriverName(job)}` : label, value: formatMoney(amountCents) },
  );
  return [
    ...amountLines,
    { label: 'Total', value: formatMoney(receipt.totalCents), isTotal: true },
    ...receipt.cards.map((card) => ({ label: 'Paid with', value: formatCard(card) })),
  ];
}

/** The lines of Complete & Pay, with the tip that is about to be sent. */
export function buildChargeLines(job: JobResponse, receipt: ReceiptResponse, newTipCents: number): AmountLine[] {
  const chargeState = job.paymentStatus ? chargeStates[job.paymentStatus] : undefined;
  const amountLines = receipt.lines.map(({ kind, label, amountCents }) => ({
    label: joinDetails(label, (kind === 'fare' || kind === 'fee') && chargeState),
    value: formatMoney(amountCents),
  }));
  return [
    ...amountLines,
    ...(newTipCents > 0 ? [{ label: 'Tip', value: formatMoney(newTipCents) }] : []),
    { label: 'Total', value: formatMoney(receipt.totalCents + newTipCents), isTotal: true },
  ];
}
