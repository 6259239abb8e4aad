import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { openSocket } from './open-socket';

const OPTIONS = { apiUrl: 'http://api.example', token: 'token', onStateChange: () => {} };

beforeEach(() => {
  vi.useFakeTimers();
  for (const name of ['WebSocket', 'addEventListener', 'removeEventListener']) vi.stubGlobal(name, vi.fn());
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('opens one socket when an effect runs, is cleaned up and runs again', () => {
  const closeSocket = openSocket(OPTIONS);
  closeSocket();
  openSocket(OPTIONS);

  vi.advanceTimersByTime(1);

  expect(WebSocket).toHaveBeenCalledOnce();
});
