import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createSocketClient } from './socket-client';

let sockets;

class FakeWebSocket {
  send = vi.fn();
  close = vi.fn();

  constructor(url, protocols) {
    Object.assign(this, { url, protocols });
    sockets.push(this);
  }

  receive(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  accept() {
    this.onopen();
    this.receive({ type: 'heartbeat.ack' });
  }
}

function connectClient() {
  const handlers = { onEvent: vi.fn(), onStateChange: vi.fn(), onResync: vi.fn(), onUnauthorized: vi.fn() };
  const client = createSocketClient({ apiUrl: 'https://api.test', token: 'secret', ...handlers });
  client.connect();
  return { client, ...handlers };
}

function failAndMeasureDelayMs() {
  const failedAt = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  vi.advanceTimersToNextTimer();
  return Date.now() - failedAt;
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
  vi.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

it('sends the token as a subprotocol and never in the URL', () => {
  connectClient();

  expect(sockets).toMatchObject([{ url: 'wss://api.test/socket', protocols: ['longbed', 'secret'] }]);
});

it('delivers events, except heartbeats', () => {
  const { onEvent } = connectClient();
  sockets[0].accept();

  sockets[0].receive({ type: 'user.updated' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'user.updated' }]]);
});

it('doubles the reconnect delay up to 15 s', () => {
  connectClient();

  expect(Array.from({ length: 7 }, failAndMeasureDelayMs)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('resyncs once for each connection', () => {
  const { onResync } = connectClient();
  sockets[0].accept();
  sockets[0].receive({ type: 'heartbeat.ack' });

  failAndMeasureDelayMs();
  sockets[1].accept();

  expect(onResync).toHaveBeenCalledTimes(2);
});

it('reconnects when a heartbeat gets no answer', () => {
  const { onStateChange } = connectClient();
  sockets[0].accept();

  vi.advanceTimersByTime(15_500);

  expect(onStateChange.mock.calls.flat()).toEqual(['connecting', 'connected', 'reconnecting']);
  expect(sockets).toHaveLength(2);
});

it('ignores a late close of an abandoned socket', () => {
  const { onStateChange } = connectClient();
  vi.advanceTimersByTime(10_500);
  sockets[1].accept();

  sockets[0].onclose?.({ code: 1006 });

  expect(onStateChange).toHaveBeenLastCalledWith('connected');
});

it('skips the backoff on resume', () => {
  const { client } = connectClient();
  sockets[0].onclose({ code: 1006 });

  client.resume();

  expect(sockets).toHaveLength(2);
});

it('resyncs on resume once the open socket answers', () => {
  const { client, onResync } = connectClient();
  sockets[0].accept();

  client.resume();
  sockets[0].receive({ type: 'heartbeat.ack' });

  expect(onResync).toHaveBeenCalledTimes(2);
});

it('stops for good when the token is refused', () => {
  const { client, onUnauthorized } = connectClient();

  sockets[0].onclose({ code: 4401 });
  client.resume();
  vi.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});

it('drops an event that is sent while not connected', () => {
  const { client } = connectClient();

  expect(client.send({ type: 'location.ping' })).toBe(false);
  expect(sockets[0].send).not.toHaveBeenCalled();
});

it('refuses an event while the socket is closing, so that the caller can use HTTP', () => {
  const { client } = connectClient();
  sockets[0].accept();

  sockets[0].readyState = 2;

  expect(client.send({ type: 'heartbeat' })).toBe(false);
});
