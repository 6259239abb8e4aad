import { suggestPlacesOptions, type PlaceSuggestions } from '@longbed/api-client';
import type { Coordinate } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export const MAX_SEARCH_LENGTH = 200;
const DEBOUNCE_MS = 150;
const RESULT_LIFETIME_MS = 60_000;

export type AddressSearch = {
  /** For the current text, or while that loads, for the start of it. */
  suggestions: PlaceSuggestions | undefined;
  /** True until the response for the current text arrives. Earlier suggestions cannot be chosen meanwhile. */
  isPending: boolean;
  error: unknown;
  retrySearch: () => void;
};

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return debouncedText;
}

/** Each text has its own query, so a late response to an earlier text is never shown. */
export function useAddressSearch(typedText: string, near?: Coordinate | null): AddressSearch {
  const text = typedText.trim();
  const isSettled = useDebouncedText(text) === text;
  const { data, error, isFetching, refetch } = useQuery({
    ...suggestPlacesOptions({ query: { q: text, lat: near?.lat, lng: near?.lng } }),
    enabled: text !== '' && isSettled,
    staleTime: RESULT_LIFETIME_MS,
    gcTime: RESULT_LIFETIME_MS,
    meta: { isTransient: true },
  });

  // Keeping the rows of a prefix stops the list from flashing at every key.
  const [shown, setShown] = useState<{ text: string; suggestions: PlaceSuggestions }>();
  if (data && data !== shown?.suggestions) setShown({ text, suggestions: data });
  const prefixSuggestions = shown && text.startsWith(shown.text) ? shown.suggestions : undefined;

  return {
    suggestions: data ?? prefixSuggestions,
    isPending: !data,
    error: data || isFetching ? null : error,
    retrySearch: () => void refetch(),
  };
}
