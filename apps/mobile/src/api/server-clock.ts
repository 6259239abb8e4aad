import { createStore } from 'zustand';

/** Smaller changes are network latency, and applying them would make the clock jitter. */
const MIN_OFFSET_CHANGE_MS = 1000;

export const serverClockStore = createStore(() => ({ offsetMs: 0 }));

/** Updates the offset from the ISO 8601 value of an `X-Server-Time` header. */
export function recordServerTime(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - serverClockStore.getState().offsetMs) >= MIN_OFFSET_CHANGE_MS) {
    serverClockStore.setState({ offsetMs });
  }
}

/** Converts milliseconds since the epoch from the device's clock to the server's. */
export function toServerTime(deviceTimeMs: number): number {
  return deviceTimeMs + serverClockStore.getState().offsetMs;
}

/** Returns milliseconds since the epoch by the server's clock. */
export function getServerNow(): number {
  return toServerTime(Date.now());
}
