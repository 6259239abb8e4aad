import type * as api from '@longbed/api-client';
import type { ConnectionState } from '@longbed/shared';
import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { endSession } from '@/session/session-store';

import { API_URL } from './api-url';
import { openSocket } from './open-socket';
import { queryClient } from './query-client';

type OperationId = Extract<keyof typeof api, string>;

const REFETCH_INTERVAL_MS = 1_000;
const QUEUE_OPERATIONS: OperationId[] = ['getQueueCounts', 'getOpsOverview'];
const THREAD_OPERATIONS: OperationId[] = ['listOpsThreads', 'getOpsThread', ...QUEUE_OPERATIONS];

const OPERATIONS_BY_EVENT: Partial<Record<api.ServerEvent['type'], OperationId[]>> = {
  'job.status': ['listOpsJobs', 'getOpsJob', 'getJobMoney', ...QUEUE_OPERATIONS],
  'message.new': ['listOpsThreadMessages', 'listJobChats', ...THREAD_OPERATIONS],
  'thread.updated': THREAD_OPERATIONS,
  'driver.updated': ['listApplications', 'listOpsDrivers', 'getOpsDriver', 'getQueueCounts'],
  'user.updated': ['getMe'],
};

const staleOperations = new Set<OperationId>();

function refetchStaleOperations(): void {
  staleOperations.forEach((id) => void queryClient.invalidateQueries({ queryKey: [{ _id: id }] }));
  staleOperations.clear();
}

/** Refetches what each socket event changes. Ops hears of every job, so refetches are batched. */
export function useLiveUpdates(token: string): ConnectionState {
  const [connectionState, setConnectionState] = useState<ConnectionState>('connecting');
  const scheduleRefetch = useThrottledCallback(refetchStaleOperations, REFETCH_INTERVAL_MS);

  useEffect(
    () =>
      openSocket({
        apiUrl: API_URL,
        token,
        onEvent: (event) => {
          OPERATIONS_BY_EVENT[event.type]?.forEach((id) => staleOperations.add(id));
          scheduleRefetch();
        },
        onResync: () => void queryClient.invalidateQueries(),
        onStateChange: setConnectionState,
        onUnauthorized: endSession,
      }),
    [token, scheduleRefetch],
  );

  return connectionState;
}
