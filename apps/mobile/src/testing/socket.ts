import type { ClientEvent, ServerEvent } from '@longbed/api-client';
import { act } from '@testing-library/react-native';

/** Stands in for the global WebSocket. It stays unopened until a test calls `openSocket`. */
class FakeWebSocket {
  static latest: FakeWebSocket | undefined;
  sentEvents: ClientEvent[] = [];
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor() {
    FakeWebSocket.latest = this;
  }

  send(data: string) {
    this.sentEvents.push(JSON.parse(data));
  }

  close() {}
}

Object.assign(globalThis, { WebSocket: FakeWebSocket });

export async function emitSocketEvent(event: ServerEvent) {
  await act(async () => FakeWebSocket.latest?.onmessage?.({ data: JSON.stringify(event) }));
}

/** Completes the handshake, which also triggers a resync. */
export async function openSocket() {
  FakeWebSocket.latest?.onopen?.();
  await emitSocketEvent({ type: 'heartbeat.ack', serverTime: new Date().toISOString() });
}

export async function dropSocket(code = 1006) {
  await act(async () => FakeWebSocket.latest?.onclose?.({ code }));
}

export function getSentSocketEvents() {
  return FakeWebSocket.latest?.sentEvents.filter(({ type }) => type !== 'heartbeat') ?? [];
}
