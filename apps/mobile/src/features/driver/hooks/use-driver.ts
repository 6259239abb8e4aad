import { useStore } from 'zustand';

import { useDevice } from '@/device';
import { useCurrentUser } from '@/session/session-store';

import { getDriverService, type DriverService } from '../driver-service';
import type { LocalDriverState } from '../driver-state';

export function useDriverService(): DriverService {
  return getDriverService(useDevice(), useCurrentUser().id);
}

export function useDriverState<Selection>(select: (state: LocalDriverState) => Selection): Selection {
  return useStore(useDriverService().store, select);
}
