import { zReasonRequest } from '@longbed/api-client';
import { formatMoney, parseMoney } from '@longbed/shared';
import { z } from 'zod';

const MAX_REASON_LENGTH = zReasonRequest.shape.reason.maxLength ?? Infinity;

export const reasonSchema = z
  .string()
  .trim()
  .min(1, 'Give a reason.')
  .max(MAX_REASON_LENGTH, `Use at most ${MAX_REASON_LENGTH} characters.`);

/** Parses typed dollars into cents from `minCents` to `maxCents`. */
export function buildMoneySchema(minCents: number, maxCents: number) {
  return z
    .string()
    .transform(parseMoney)
    .pipe(
      z
        .number('Enter dollars and cents, like 12.50.')
        .min(minCents, `Enter at least ${formatMoney(minCents)}.`)
        .max(maxCents, `Enter at most ${formatMoney(maxCents)}.`),
    );
}

/** Formats typed dollars for a button's label. Empty when the text is not an amount. */
export function formatTypedMoney(text = ''): string {
  const cents = parseMoney(text);
  return cents === null ? '' : formatMoney(cents);
}
