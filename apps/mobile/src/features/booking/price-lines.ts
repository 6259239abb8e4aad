import type { QuoteResponse } from '@longbed/api-client';
import { formatMiles, formatMoney, joinDetails, sizeTierLabels } from '@longbed/shared';

import type { AmountLine } from '@/components';

type PricedRoute = Pick<QuoteResponse, 'breakdown' | 'distanceKm' | 'sizeTier'>;

/** Returns the lines that sum to a fare. Rounding and the minimum appear only when they apply. */
export function buildPriceLines({ breakdown, distanceKm, sizeTier }: PricedRoute): AmountLine[] {
  const charges = [
    { label: 'Base fare', cents: breakdown.baseCents },
    { label: joinDetails('Distance', formatMiles(distanceKm)), cents: breakdown.distanceCents },
    { label: `${sizeTierLabels[sizeTier]} item`, cents: breakdown.sizeCents },
  ];
  const adjustments = [
    { label: 'Rounding', cents: breakdown.roundingCents },
    { label: 'To the minimum fare', cents: breakdown.minimumCents },
  ].filter(({ cents }) => cents !== 0);

  return [...charges, ...adjustments].map(({ label, cents }) => ({ label, value: formatMoney(cents) }));
}
