import { sendPings, type Ping } from '@longbed/api-client';
import { isAxiosError } from 'axios';

import { isRetryableError } from '@/api/errors';
import { toServerTime } from '@/api/server-clock';
import type { LocationFix } from '@/device';
import { getDriverService } from '@/features/driver/driver-service';
import { getPingBufferKey, selectActiveJob } from '@/features/driver/driver-state';
import { sendSocketEvent } from '@/realtime/socket';
import { createUserScope } from '@/session/user-scope';

/** The server's limit for one request, which is 25 minutes of a job. */
const MAX_BUFFERED_PING_COUNT = 500;
/** Fixes arrive with jitter, so one that is this share of the interval after the last ping is already due. */
const DUE_INTERVAL_SHARE = 0.85;

function toPing({ lat, lng, heading, timestamp }: LocationFix, jobId: string | null): Ping {
  // Android may date a fix by satellite time, which is ahead of a slow clock. The server drops a ping from the future.
  const recordedAt = new Date(toServerTime(Math.min(timestamp, Date.now()))).toISOString();
  return { lat, lng, heading, recordedAt, jobId };
}

/** Keeps the newest ping, and the older ones that form a job's track. */
function trimBuffer(pings: Ping[]): Ping[] {
  return pings.filter(({ jobId }, index) => jobId || index === pings.length - 1).slice(-MAX_BUFFERED_PING_COUNT);
}

/** Returns the function that throttles a driver's fixes and sends them: over the socket, or else over HTTP. */
export const getPingReporter = createUserScope((adapters, userId) => {
  const { appState, storage } = adapters;
  const driver = getDriverService(adapters, userId);
  const storageKey = getPingBufferKey(userId);
  let lastFixTimestamp = -Infinity;
  let unsentPings: Ping[] = [];
  let hasStoredPings = true;
  let isSending = false;

  function selectDuePings(fixes: LocationFix[]): Ping[] {
    const state = driver.store.getState();
    if (!state.isOnline || !state.config) return [];
    const job = selectActiveJob(state);
    const intervalMs = 1000 * (job ? state.config.jobPingIntervalS : state.config.onlinePingIntervalS);

    const pings: Ping[] = [];
    for (const fix of fixes) {
      // The absolute value keeps pings flowing after the device's clock is set back.
      if (Math.abs(fix.timestamp - lastFixTimestamp) < intervalMs * DUE_INTERVAL_SHARE) continue;
      lastFixTimestamp = fix.timestamp;
      pings.push(toPing(fix, job?.id ?? null));
    }
    return pings;
  }

  /** Returns false when the pings are worth sending again. */
  async function deliverPings(pings: Ping[]): Promise<boolean> {
    const [ping] = pings;
    if (ping && pings.length === 1 && appState.isForeground()) {
      if (sendSocketEvent({ type: 'location.ping', ...ping })) return true;
    }
    try {
      await driver.requestState(() => sendPings({ body: { pings } }));
      return true;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return !isRetryableError(error);
    }
  }

  /** Storage is written only while the server is unreachable, so that the track survives a kill. */
  async function flushPings(): Promise<void> {
    const storedPings: Ping[] = hasStoredPings ? JSON.parse((await storage.getItem(storageKey)) ?? '[]') : [];
    const pings = trimBuffer([...storedPings, ...unsentPings]);
    unsentPings = [];

    if (await deliverPings(pings)) {
      if (storedPings.length > 0) await storage.removeItem(storageKey);
      hasStoredPings = false;
    } else {
      hasStoredPings = true;
      await storage.setItem(storageKey, JSON.stringify(pings));
    }
  }

  return async function reportFixes(fixes: LocationFix[]): Promise<void> {
    const duePings = selectDuePings(fixes);
    unsentPings.push(...duePings);
    if (duePings.length === 0 || isSending) return;

    isSending = true;
    await flushPings().catch(adapters.crashReporter.recordError);
    isSending = false;
  };
});
