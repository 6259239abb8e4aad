import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** Returns the padding that keeps bottom content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();

  // Android's inset ends at the edge of its navigation bar; the iOS inset includes a margin.
  return Platform.OS === 'android' ? bottom + spacing.lg : Math.max(bottom, spacing.lg);
}
