import { getMe } from '@longbed/api-client';

import { startSession, useSessionStore } from '@/session/session-store';
import { buildUser } from '@/testing/builders';
import { buildError, httpMock } from '@/testing/http';

import { configureApiClient } from './client';
import { getServerNow, serverClockStore } from './server-clock';

beforeEach(() => {
  configureApiClient('http://api.test');
  startSession({ token: 'first-token', user: buildUser() });
  serverClockStore.setState({ offsetMs: 0 });
});
afterEach(() => jest.restoreAllMocks());

it('sends the token with a 10 s timeout', async () => {
  httpMock.onGet('/me').reply(200, buildUser());

  await getMe();

  expect(httpMock.history[0]).toMatchObject({ timeout: 10_000, headers: { Authorization: 'Bearer first-token' } });
});

it.each([
  { code: 'unauthenticated', expectedStatus: 'signed_out' },
  { code: 'account_deleted', expectedStatus: 'signed_out' },
  { code: 'wrong_code', expectedStatus: 'signed_in' },
])('leaves the session $expectedStatus after a 401 with code $code', async ({ code, expectedStatus }) => {
  httpMock.onGet('/me').reply(401, buildError(code));

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState().status).toBe(expectedStatus);
});

it('ignores a 401 for the token of an earlier session', async () => {
  httpMock.onGet('/me').reply(() => {
    startSession({ token: 'second-token', user: buildUser() });
    return [401, buildError('unauthenticated')];
  });

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState().token).toBe('second-token');
});

it('corrects a wrong device clock from X-Server-Time', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2020-06-01T00:00:00Z'));
  httpMock.onGet('/me').reply(200, buildUser(), { 'x-server-time': '2027-01-16T19:31:00.000+00:00' });

  await getMe();

  expect(new Date(getServerNow()).toISOString()).toBe('2027-01-16T19:31:00.000Z');
});
