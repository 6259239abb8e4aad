import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

import type { DeviceAdapters } from './adapters';

/** Storage for zustand's `persist` that records a failed write, so the state in memory stays usable on a full disk. */
export function createPersistStorage<State>({
  storage,
  crashReporter,
}: DeviceAdapters): PersistStorage<State> | undefined {
  return createJSONStorage(() => ({
    getItem: storage.getItem,
    setItem: (key, value) => storage.setItem(key, value).catch(crashReporter.recordError),
    removeItem: storage.removeItem,
  }));
}
