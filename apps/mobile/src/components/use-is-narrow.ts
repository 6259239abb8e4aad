import { useWindowDimensions } from 'react-native';

const MIN_THREE_COLUMN_WIDTH = 360;

/** True when a card has no room for three columns, because the screen is small or the text is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_THREE_COLUMN_WIDTH * fontScale;
}
