import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '@/device';

const KEEP_AWAKE_TAG = 'active-job';

export const keepAwake: KeepAwakeAdapter = {
  activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  // Android rejects when its activity is already destroyed, which has released the lock too.
  deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {}),
};
