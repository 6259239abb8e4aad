import type { ConnectionState } from '@longbed/shared';
import { create } from 'zustand';

export const useConnectionStore = create<{ state: ConnectionState }>(() => ({ state: 'connecting' }));

export function useConnectionState(): ConnectionState {
  return useConnectionStore(({ state }) => state);
}
