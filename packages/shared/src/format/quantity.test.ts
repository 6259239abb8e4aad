import { expect, it } from 'vitest';

import { formatCountdown, formatDuration, formatMiles, formatOrdinal } from './quantity';

it('formats kilometers as miles', () => {
  expect(formatMiles(10.2)).toBe('6.3 mi');
});

it.each([
  [0.2, '1 min'],
  [59.6, '1 h'],
  [65, '1 h 5 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [582, '9:42'],
  [59.2, '1:00'],
  [-3, '0:00'],
])('formats %d remaining seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

it('formats ordinals, including the teens', () => {
  expect([2, 3, 11, 13, 21, 104, 112].map(formatOrdinal).join(' ')).toBe('2nd 3rd 11th 13th 21st 104th 112th');
});
