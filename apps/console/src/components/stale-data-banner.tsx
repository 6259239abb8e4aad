import { notifyManager, type QueryFilters } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getErrorMessage } from '@/api/errors';
import { queryClient } from '@/api/query-client';

import { Button } from './button';
import { Banner } from './status';

const FAILED_REFETCHES: QueryFilters = {
  type: 'active',
  predicate: ({ state }) => state.status === 'error' && state.data !== undefined,
};

function subscribeToQueries(listener: () => void) {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

function getRefetchError() {
  return queryClient.getQueryCache().findAll(FAILED_REFETCHES)[0]?.state.error;
}

/** One notice for all the queries on the page whose refresh failed. */
export function StaleDataBanner() {
  const error = useSyncExternalStore(subscribeToQueries, getRefetchError);
  if (!error) return null;

  const retryButton = (
    <Button isSmall onClick={() => queryClient.refetchQueries(FAILED_REFETCHES)}>
      Retry
    </Button>
  );
  return (
    <Banner tone="warning" action={retryButton}>
      This may be out of date. {getErrorMessage(error)}
    </Banner>
  );
}
