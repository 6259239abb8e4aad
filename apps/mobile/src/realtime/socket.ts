import type { ClientEvent, ServerEvent } from '@longbed/api-client';
import { createSocketClient, type SocketClient } from '@longbed/shared';

import type { DeviceAdapters, Unsubscribe } from '@/device';
import { endRefusedSession } from '@/session/refused-token';

import { useConnectionStore } from './connection-store';

/** A server event, or the local signal that some may have been missed. */
export type RealtimeEvent = ServerEvent | { type: 'resync' };

const listeners = new Set<(event: RealtimeEvent) => void>();
let socketClient: SocketClient | undefined;

export function subscribeToEvents(listener: (event: RealtimeEvent) => void): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function dispatchEvent(event: RealtimeEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** Returns false, and drops `event`, while the socket is not connected. */
export function sendSocketEvent(event: ClientEvent): boolean {
  return socketClient?.send(event) ?? false;
}

/** Keeps the socket connected until the returned function is called. */
export function connectSocket({ apiUrl, appState, connectivity }: DeviceAdapters, token: string): Unsubscribe {
  const client = createSocketClient({
    apiUrl,
    token,
    onEvent: dispatchEvent,
    onResync: () => dispatchEvent({ type: 'resync' }),
    onStateChange: (state) => useConnectionStore.setState({ state }),
    onUnauthorized: () => void endRefusedSession(token),
  });
  const unsubscribeFromAppState = appState.subscribe((isForeground) => isForeground && client.resume());
  const unsubscribeFromConnectivity = connectivity.subscribe(client.resume);
  socketClient = client;
  client.connect();

  return () => {
    unsubscribeFromAppState();
    unsubscribeFromConnectivity();
    client.close();
    useConnectionStore.setState(useConnectionStore.getInitialState());
  };
}
