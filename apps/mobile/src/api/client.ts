import { client } from '@longbed/api-client';
import { isAxiosError, type AxiosResponse } from 'axios';

import { endDeletedSession, expireSession, useSessionStore } from '@/session/session-store';

import { getErrorCode } from './errors';
import { recordServerTime } from './server-clock';

export const REQUEST_TIMEOUT_MS = 10_000;

function getAuthorization(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function readServerTime(response: AxiosResponse | undefined): void {
  const serverTime: unknown = response?.headers?.['x-server-time'];
  if (typeof serverTime === 'string') recordServerTime(serverTime);
}

function handleFailure(error: unknown): never {
  if (isAxiosError(error)) {
    readServerTime(error.response);
    // A late response to an earlier session's request must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === getAuthorization();
    const code = usedCurrentToken ? getErrorCode(error) : undefined;
    if (code === 'unauthenticated') expireSession();
    if (code === 'account_deleted') endDeletedSession();
  }
  throw error;
}

/** Points the generated client at `apiUrl`, and adds the token, the timeout and session expiry to every call. */
export function configureApiClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  const { request, response } = client.instance.interceptors;
  request.clear();
  request.use((config) => {
    config.headers.Authorization ??= getAuthorization();
    return config;
  });
  response.clear();
  response.use((result) => {
    readServerTime(result);
    return result;
  }, handleFailure);
}
