import { createContext, use, type ReactNode } from 'react';

import type { DeviceAdapters } from './adapters';

const DeviceContext = createContext<DeviceAdapters | null>(null);

export function DeviceProvider({ adapters, children }: { adapters: DeviceAdapters; children: ReactNode }) {
  return <DeviceContext value={adapters}>{children}</DeviceContext>;
}

export function useDevice(): DeviceAdapters {
  const adapters = use(DeviceContext);
  if (!adapters) throw new Error('useDevice was called outside DeviceProvider');
  return adapters;
}
