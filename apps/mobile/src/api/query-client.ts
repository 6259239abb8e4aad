import type * as api from '@longbed/api-client';
import { QueryClient } from '@tanstack/react-query';

import { isRetryableError } from './errors';

export const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** The name of a generated query, such as `listJobs`. */
export type OperationId = {
  [Name in keyof typeof api]: Name extends `${infer Id}QueryKey` ? Id : never;
}[keyof typeof api];

// The system's connectivity report is unreliable, so requests are always attempted.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      // A resync refetches after a resume or reconnect.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Returns the key prefix that matches every query of an operation, whatever its parameters. */
export function getOperationKey(operationId: OperationId): [{ _id: string }] {
  return [{ _id: operationId }];
}

export async function invalidateOperations(...operationIds: OperationId[]): Promise<void> {
  await Promise.all(operationIds.map((id) => queryClient.invalidateQueries({ queryKey: getOperationKey(id) })));
}
