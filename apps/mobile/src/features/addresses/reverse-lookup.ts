import { reverseGeocodeOptions } from '@longbed/api-client';
import type { Coordinate } from '@longbed/shared';

const RESULT_LIFETIME_MS = 60_000;

/** Returns the query for the address at `coordinate`. It is disabled without one. */
export function getReverseLookupOptions(coordinate: Coordinate | null | undefined) {
  return {
    ...reverseGeocodeOptions({ query: { lat: coordinate?.lat ?? 0, lng: coordinate?.lng ?? 0 } }),
    enabled: Boolean(coordinate),
    staleTime: RESULT_LIFETIME_MS,
    gcTime: RESULT_LIFETIME_MS,
    meta: { isTransient: true },
  };
}
