import { isRetryableError } from '@longbed/api-client';
import { MutationCache, QueryClient } from '@tanstack/react-query';

export const queryClient: QueryClient = new QueryClient({
  // An action can change any page, and a refusal often means that the page is out of date.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: (failureCount, error) => failureCount < 1 && isRetryableError(error) },
    // An action paused while offline would run unattended later.
    mutations: { networkMode: 'always' },
  },
});
