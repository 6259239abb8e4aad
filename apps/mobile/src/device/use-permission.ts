import { useCallback, useEffect, useState } from 'react';

import { useDevice } from './device-context';
import type { Permission, PermissionStatus } from './permission';

type PermissionState = {
  /** Null until the first read. */
  status: PermissionStatus | null;
  request: () => Promise<PermissionStatus>;
};

/** Tracks a permission, and reads it again when the user returns from the Settings app. */
export function usePermission(permission: Permission): PermissionState {
  const { appState } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () => void permission.getStatus().then(setStatus);
    refreshStatus();
    return appState.subscribe((isForeground) => {
      if (isForeground) refreshStatus();
    });
  }, [appState, permission]);

  const request = useCallback(async () => {
    const requestedStatus = await permission.request();
    setStatus(requestedStatus);
    return requestedStatus;
  }, [permission]);

  return { status, request };
}
