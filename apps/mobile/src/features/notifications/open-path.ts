import { CommonActions, getStateFromPath } from '@react-navigation/native';

import { linkingConfig } from '@/navigation/linking';
import { navigationRef } from '@/navigation/navigation-ref';

/** Opens a deep link's screen above the current one. The empty path, and one this version lacks, just open the app. */
export function openPath(path: string): void {
  const route = getStateFromPath(path, linkingConfig)?.routes.at(-1);
  if (route && route.name !== 'Main') navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
}
