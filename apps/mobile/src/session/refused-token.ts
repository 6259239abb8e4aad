import { getMe } from '@longbed/api-client';

import { isRetryableError } from '@/api/errors';
import { queryClient } from '@/api/query-client';

import { expireSession, useSessionStore } from './session-store';

/**
 * Ends the session whose `token` the socket refused. A close code does not tell a deleted account from an ended
 * session, so a request goes first, and the API client acts on its error code.
 */
export async function endRefusedSession(token: string): Promise<void> {
  await queryClient.prefetchQuery({
    queryKey: ['refused-token'],
    queryFn: () => getMe(),
    retry: (_failureCount, error) => isRetryableError(error),
    meta: { isTransient: true },
  });
  if (useSessionStore.getState().token === token) expireSession();
}
