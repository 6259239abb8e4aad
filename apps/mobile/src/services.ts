import { configureApiClient } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { QUERY_CACHE_STORAGE_KEY } from '@/api/query-persistence';
import { serverClockStore } from '@/api/server-clock';
import type { DeviceAdapters } from '@/device';
import { eraseUserData } from '@/session/erase-user-data';
import { restoreSession, saveSession } from '@/session/session-storage';
import { useSessionStore } from '@/session/session-store';

const CLOCK_OFFSET_STORAGE_KEY = 'server-clock-offset';

const initializations = new WeakMap<DeviceAdapters, Promise<void>>();

async function startServices(adapters: DeviceAdapters): Promise<void> {
  const { apiUrl, storage, secureStorage, crashReporter } = adapters;
  configureApiClient(apiUrl);
  serverClockStore.setState({ offsetMs: Number(await storage.getItem(CLOCK_OFFSET_STORAGE_KEY)) });
  await restoreSession(secureStorage);

  serverClockStore.subscribe(({ offsetMs }) => {
    storage.setItem(CLOCK_OFFSET_STORAGE_KEY, String(offsetMs)).catch(crashReporter.recordError);
  });
  useSessionStore.subscribe(async ({ status, user, isAccountDeleted }) => {
    if (status === 'signed_out') {
      queryClient.clear();
      storage.removeItem(QUERY_CACHE_STORAGE_KEY).catch(crashReporter.recordError);
    }
    // The token is removed last, so an erasure that a kill interrupts runs again at the next launch.
    if (isAccountDeleted && user) await eraseUserData(adapters, user.id).catch(crashReporter.recordError);
    await saveSession(secureStorage).catch(crashReporter.recordError);
  });
}

/**
 * Configures the API client, and restores the session and the clock offset. It needs no mounted component, so a
 * headless task can call it. Calls share one run; after a failed run, the next call starts another.
 */
export function initializeServices(adapters: DeviceAdapters): Promise<void> {
  const initialization =
    initializations.get(adapters) ??
    startServices(adapters).catch((error: unknown) => {
      initializations.delete(adapters);
      throw error;
    });
  initializations.set(adapters, initialization);
  return initialization;
}
