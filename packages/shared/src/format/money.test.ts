import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatMoney, formatPrice, formatSignedMoney, parseMoney } from './money';

it.each([
  [formatMoney, 2500, '$25.00'],
  [formatMoney, -32, '−$0.32'],
  [formatMoney, -0, '$0.00'],
  [formatPrice, 7600, '$76'],
  [formatPrice, 123_440, '$1,234.40'],
  [formatSignedMoney, 7600, '+$76.00'],
  [formatSignedMoney, -500, '−$5.00'],
])('%o formats %i as %s', (format, cents, expected) => {
  expect(format(cents)).toBe(expected);
});

it.each([
  ['12', 1200],
  [' $ 12. ', 1200],
  ['.5', 50],
  ['19.99', 1999],
  ['1,200.5', 120_050],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

it.each(['', '$', '.', '-5', '1.234', '12,50', '1e3', 'ten', '9999999999'])('refuses %j', (text) => {
  expect(parseMoney(text)).toBeNull();
});

it('parses back every formatted amount', () => {
  fc.assert(
    fc.property(fc.nat({ max: 99_999_999_999 }), (cents) => {
      expect(parseMoney(formatMoney(cents))).toBe(cents);
      expect(parseMoney(formatPrice(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});
