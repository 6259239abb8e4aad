import { formatMoney } from '@longbed/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildMoneySchema, reasonSchema } from './form-schemas';

const refundSchema = buildMoneySchema(1, 760_000);

it('parses every amount in range from the text that the console shows for it', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 760_000 }),
    (cents) => refundSchema.parse(formatMoney(cents)) === cents,
  );

  fc.assert(property, { seed: 1 });
});

it.each([
  ['', 'Enter dollars and cents, like 12.50.'],
  ['12,50', 'Enter dollars and cents, like 12.50.'],
  ['-5', 'Enter dollars and cents, like 12.50.'],
  ['0', 'Enter at least $0.01.'],
  ['7600.01', 'Enter at most $7,600.00.'],
])('refuses the amount "%s"', (text, expectedMessage) => {
  expect(refundSchema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
});

it.each([
  ['  ', 'Give a reason.'],
  ['a'.repeat(501), 'Use at most 500 characters.'],
])('refuses a blank or overlong reason', (text, expectedMessage) => {
  expect(reasonSchema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
});
