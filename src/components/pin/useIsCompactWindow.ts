import { useWindowDimensions } from 'react-native';

// Below this height the full-size pad does not fit without scrolling.
const FULL_LAYOUT_MIN_HEIGHT = 780;

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
}
