import { buildCard } from '@/testing/payments';

import { describeExpiry, formatCardNumber, formatExpiry } from './card-format';

it.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  [' 4242-4242-4242-4242 ', '4242 4242 4242 4242'],
  ['378282246310005999', '3782 822463 10005'],
])('formats the card number %p as %p', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

it.each([
  ['1', '1'],
  ['4', '04'],
  ['12/', '12'],
  ['123', '12/3'],
  ['1/29', '01/29'],
  ['04/2029', '04/29'],
  ['12 / 34', '12/34'],
])('formats the expiry %p as %p', (text, expectedText) => {
  expect(formatExpiry(text)).toBe(expectedText);
});

it('marks a card whose month has passed as expired', () => {
  expect(describeExpiry(buildCard({ expiryMonth: 3, expiryYear: 2021 }))).toBe('Expired 03/21');
});
