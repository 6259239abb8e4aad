import type { Permission } from '@/device';

import type { PermissionName } from '../device-state';
import { setPermission, useDeviceStore } from '../device-store';
import { showSystemDialog } from './system-dialog';

const PROMPT_TITLES: Record<PermissionName, string> = {
  location: 'Allow Longbed to use your location?',
  backgroundLocation: 'Allow Longbed to use your location all the time?',
  camera: 'Allow Longbed to use the camera?',
  notifications: 'Allow Longbed to send you notifications?',
};

export function isGranted(name: PermissionName): boolean {
  return useDeviceStore.getState().permissions[name] === 'granted';
}

export function createPermission(name: PermissionName): Permission {
  const getStatus = async () => useDeviceStore.getState().permissions[name];

  async function request() {
    if ((await getStatus()) === 'undetermined') {
      const title = PROMPT_TITLES[name];
      const isAllowed = await showSystemDialog({ title, cancelLabel: 'Don’t Allow', confirmLabel: 'Allow' });
      setPermission(name, isAllowed ? 'granted' : 'denied');
      if (isAllowed && name === 'backgroundLocation') setPermission('location', 'granted');
    }
    return getStatus();
  }

  return { getStatus, request };
}
