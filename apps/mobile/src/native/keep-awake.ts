import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '@/device';

const KEEP_AWAKE_TAG = 'active-job';

/** Android rejects when its activity is already destroyed, which has released the lock but kept the tag. */
function releaseWakeLock(): Promise<void> {
  return deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
}

export const keepAwake: KeepAwakeAdapter = {
  activate() {
    // Android ignores a tag that it already holds. Native calls run in order, so nothing can come between these two.
    void releaseWakeLock();
    return activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  },
  deactivate: releaseWakeLock,
};
