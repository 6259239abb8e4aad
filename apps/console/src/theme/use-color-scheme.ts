import type { ColorScheme } from '@longbed/shared';
import { useSyncExternalStore } from 'react';

const lightQuery = matchMedia('(prefers-color-scheme: light)');

function subscribeToScheme(listener: () => void) {
  lightQuery.addEventListener('change', listener);
  return () => lightQuery.removeEventListener('change', listener);
}

export function useColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToScheme, () => (lightQuery.matches ? 'light' : 'dark'));
}
