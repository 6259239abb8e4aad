import { AppState } from 'react-native';

import type { AppStateAdapter } from '@/device';

// iOS is "inactive" under a permission prompt or Control Center, where the app is still on screen.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appState: AppStateAdapter = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
