import type { ClientEvent, ServerEvent } from '@longbed/api-client';

const CONNECT_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = 5_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;
const CLOSING_READY_STATE = 2;

/** `connecting` is the first attempt. `reconnecting` follows a failure and lasts until the server answers. */
export type ConnectionState = 'connecting' | 'connected' | 'reconnecting';

export type SocketClientOptions = {
  apiUrl: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  onStateChange: (state: ConnectionState) => void;
  /** Events may have been missed, so the caller fetches its data again. */
  onResync: () => void;
  /** The server refused or revoked `token`. The client has stopped. */
  onUnauthorized: () => void;
};

export type SocketClient = {
  connect: () => void;
  /** Checks the connection now, or skips the backoff. Call it when the app resumes or the network changes. */
  resume: () => void;
  /** Returns false, and drops `event`, while not connected. */
  send: (event: ClientEvent) => boolean;
  close: () => void;
};

/** Doubles with each failure. The jitter spreads the clients of a restarted server. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createSocketClient(options: SocketClientOptions): SocketClient {
  let socket: WebSocket | undefined;
  let isStarted = false;
  let isConnected = false;
  let needsResync = true;
  let failureCount = 0;
  // The one pending step: a connect timeout, the next heartbeat, its timeout, or the next attempt.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function openSocket(): void {
    discardSocket();
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/socket`, ['longbed', options.token]);
    socket.onopen = sendHeartbeat;
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => (code === UNAUTHENTICATED_CLOSE_CODE ? handleUnauthorized() : handleFailure());
    scheduleStep(handleFailure, CONNECT_TIMEOUT_MS);
  }

  /** Detaches the handlers first, because iOS can report a close long after the next socket has opened. */
  function discardSocket(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = undefined;
    isConnected = false;
    needsResync = true;
  }

  /** Returns false for a closing socket, which discards what it is sent and may report its close much later. */
  function writeEvent(event: ClientEvent): boolean {
    if (!socket || socket.readyState === CLOSING_READY_STATE) return false;
    socket.send(JSON.stringify(event));
    return true;
  }

  function sendHeartbeat(): void {
    writeEvent({ type: 'heartbeat' });
    scheduleStep(handleFailure, HEARTBEAT_TIMEOUT_MS);
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type !== 'heartbeat.ack') return options.onEvent(event);

    scheduleStep(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    failureCount = 0;
    if (!isConnected) {
      isConnected = true;
      options.onStateChange('connected');
    }
    if (needsResync) {
      needsResync = false;
      options.onResync();
    }
  }

  function handleFailure(): void {
    discardSocket();
    scheduleStep(openSocket, getReconnectDelayMs(failureCount++));
    options.onStateChange('reconnecting');
  }

  function handleUnauthorized(): void {
    close();
    options.onUnauthorized();
  }

  function connect(): void {
    isStarted = true;
    options.onStateChange('connecting');
    openSocket();
  }

  function resume(): void {
    if (!isStarted) return;
    if (!isConnected) return openSocket();
    needsResync = true;
    sendHeartbeat();
  }

  function send(event: ClientEvent): boolean {
    return isConnected && writeEvent(event);
  }

  function close(): void {
    isStarted = false;
    discardSocket();
  }

  return { connect, resume, send, close };
}
