import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 700;

/** True when a full sheet or header would leave too little space, because the screen is small or the text is large. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_FULL_LAYOUT_HEIGHT * fontScale;
}
