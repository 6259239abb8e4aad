import type { PermissionResponse } from 'expo';

import type { Permission } from '@/device';

type PermissionCall = () => Promise<Pick<PermissionResponse, 'granted' | 'canAskAgain'>>;

export function createPermission(getPermission: PermissionCall, requestPermission: PermissionCall): Permission {
  return {
    async getStatus() {
      // Android reports "denied" after a first refusal, although it still shows the prompt once more.
      const { granted, canAskAgain } = await getPermission();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async request() {
      const { granted } = await requestPermission();
      return granted ? 'granted' : 'denied';
    },
  };
}
