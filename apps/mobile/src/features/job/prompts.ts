import type { JobResponse } from '@longbed/api-client';
import { formatPrice } from '@longbed/shared';

import type { confirm } from '@/components';

import { getDriverName } from './job-fields';

export type Prompt = Parameters<typeof confirm>[0];

function buildCancellationPrompt(job: JobResponse, title: string, message: string): Prompt {
  const fee = job.cancellationFeeCents;
  return {
    title,
    message,
    confirmLabel: fee > 0 ? `Cancel and pay ${formatPrice(fee)}` : 'Cancel haul',
    cancelLabel: 'Keep my haul',
    isDestructive: true,
  };
}

/** Returns null for an unmatched job, whose screen is already the question. */
export function getCancellationPrompt(job: JobResponse): Prompt | null {
  if (job.status === 'unmatched') return null;

  const fee = formatPrice(job.cancellationFeeCents);
  const message =
    job.cancellationFeeCents > 0
      ? `${getDriverName(job)} is already on the way, so cancelling costs ${fee}. We release the rest of the hold.`
      : `There’s no charge, and we release the ${formatPrice(job.fareCents)} hold on your card.`;
  return buildCancellationPrompt(job, 'Cancel this haul?', message);
}

/** Asks again after the fee changed between the first question and the server's answer. */
export function getFeeChangePrompt(job: JobResponse): Prompt {
  const message =
    job.cancellationFeeCents > 0
      ? `A driver just accepted, so cancelling now costs ${formatPrice(job.cancellationFeeCents)}.`
      : 'Your driver just left this haul, so cancelling is now free.';
  return buildCancellationPrompt(job, 'Still want to cancel?', message);
}

export function getReplacementPrompt(job: JobResponse): Prompt {
  return {
    title: 'Find another driver?',
    message: `It’s free, and your price stays ${formatPrice(job.fareCents)}. ${getDriverName(job)} will be taken off this haul.`,
    confirmLabel: 'Replace driver',
    cancelLabel: 'Keep waiting',
  };
}
