import { buildQuote } from '@/testing/booking';

import { buildPriceLines } from './price-lines';

it('lists the charges and the rounding', () => {
  expect(buildPriceLines(buildQuote())).toEqual([
    { label: 'Base fare', value: '$25.00' },
    { label: 'Distance · 6.3 mi', value: '$16.32' },
    { label: 'Large item', value: '$35.00' },
    { label: 'Rounding', value: '−$0.32' },
  ]);
});

it('adds the line that raises a short haul to the minimum', () => {
  const breakdown = { baseCents: 2500, distanceCents: 200, sizeCents: 0, roundingCents: 0, minimumCents: 800 };

  const lines = buildPriceLines({ breakdown, distanceKm: 1.25, sizeTier: 'small' });

  expect(lines.map(({ value }) => value)).toEqual(['$25.00', '$2.00', '$0.00', '$8.00']);
});
