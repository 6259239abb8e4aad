import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PermissionStatus, Unsubscribe } from '@/device';

import { PHONE_ID } from './config';
import { INITIAL_DEVICE_STATE, type DeviceState, type PermissionName } from './device-state';

const STORAGE_KEY = `${PHONE_ID}:device`;

export const useDeviceStore = create<DeviceState>()(persist(() => INITIAL_DEVICE_STATE, { name: STORAGE_KEY }));

// The panel and the phone are two windows, which share the store through localStorage.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useDeviceStore.persist.rehydrate();
});
window.deviceStore = useDeviceStore;

/** Compares by value, because each rehydration replaces every object. */
export function subscribeToField<Field extends keyof DeviceState>(
  field: Field,
  listener: (value: DeviceState[Field]) => void,
): Unsubscribe {
  return useDeviceStore.subscribe((state, previousState) => {
    if (JSON.stringify(state[field]) !== JSON.stringify(previousState[field])) listener(state[field]);
  });
}

export function setPermission(name: PermissionName, status: PermissionStatus) {
  useDeviceStore.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}
