import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 240;

/** True when the user's text size leaves no room for a decoration beside a long word. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
