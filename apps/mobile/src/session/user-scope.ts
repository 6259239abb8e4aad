import type { DeviceAdapters } from '@/device';

import { useSessionStore } from './session-store';

/**
 * Returns a getter that calls `createInstance` once for each user of a device. Screens and the background task share
 * the instance, and one user never sees another's.
 */
export function createUserScope<Instance>(createInstance: (adapters: DeviceAdapters, userId: string) => Instance) {
  const instancesByDevice = new WeakMap<DeviceAdapters, Map<string, Instance>>();

  return function getInstance(adapters: DeviceAdapters, userId: string): Instance {
    const instances = instancesByDevice.get(adapters) ?? new Map<string, Instance>();
    const instance = instances.get(userId) ?? createInstance(adapters, userId);
    instancesByDevice.set(adapters, instances.set(userId, instance));
    return instance;
  };
}

export function isSignedInAs(userId: string): boolean {
  const { status, user } = useSessionStore.getState();
  return status === 'signed_in' && user?.id === userId;
}
