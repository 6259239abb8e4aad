import { client, getErrorCode } from '@longbed/api-client';

import { endSession, useSessionStore } from '@/session/session-store';

import { API_URL, REQUEST_TIMEOUT_MS } from './api-url';

export function configureApiClient(): void {
  client.setConfig({
    baseURL: API_URL,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useSessionStore.getState().token ?? undefined,
  });
  client.instance.interceptors.response.use(null, (error) => {
    if (getErrorCode(error) === 'unauthenticated') endSession();
    throw error;
  });
}
