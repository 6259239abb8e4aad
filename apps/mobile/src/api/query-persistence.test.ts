import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { endSession, startSession } from '@/session/session-store';
import { createTestAdapters } from '@/testing/adapters';
import { buildUser } from '@/testing/builders';

import { createPersistOptions } from './query-persistence';

const queryKey = ['job'];

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

async function readAfterRestart(queryClient, nextUserId = 'user-1') {
  const { storage } = createTestAdapters();
  const restartedClient = createQueryClient();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, 'user-1') });
  await persistQueryClientRestore({ queryClient: restartedClient, ...createPersistOptions(storage, nextUserId) });
  return restartedClient.getQueryData(queryKey);
}

beforeEach(() => startSession({ token: 'token-1', user: buildUser({ id: 'user-1' }) }));

it('keeps the last known data of a query whose refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'last known');
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new Error('Network Error')) });

  expect(await readAfterRestart(queryClient)).toBe('last known');
});

it('restores nothing for another user', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'private');

  expect(await readAfterRestart(queryClient, 'user-2')).toBeUndefined();
});

it('does not store a transient query', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ queryKey, queryFn: () => 'suggestion', meta: { isTransient: true } });

  expect(await readAfterRestart(queryClient)).toBeUndefined();
});

it('drops a write that comes after the sign-out', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'private');

  endSession();

  expect(await readAfterRestart(queryClient)).toBeUndefined();
});
