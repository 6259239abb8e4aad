import { computeTierPrices } from '@longbed/api-client';
import { skipToken, useQuery } from '@tanstack/react-query';

import { toCoordinate } from '@/features/addresses/draft-stop';

import { useDraft } from './use-draft';

const PRICES_LIFETIME_MS = 60_000;

/** The draft's route and its price for each size. The three steps share one response. */
export function useTierPrices() {
  const pickup = useDraft((draft) => draft.pickup);
  const dropoff = useDraft((draft) => draft.dropoff);
  const body = pickup && dropoff && { pickup: toCoordinate(pickup), dropoff: toCoordinate(dropoff) };

  return useQuery({
    queryKey: ['tierPrices', body],
    queryFn: body ? async ({ signal }) => (await computeTierPrices({ body, signal })).data : skipToken,
    staleTime: PRICES_LIFETIME_MS,
    meta: { isTransient: true },
  });
}
