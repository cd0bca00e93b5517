import type { ViewStyle } from 'react-native';

import { useLayoutDirection } from '@/hooks/language/useLanguage';

/** A row that is not mirrored: digits run left to right in Urdu too. */
export function useLeftToRightRow(): ViewStyle {
  return { flexDirection: useLayoutDirection() === 'rtl' ? 'row-reverse' : 'row' };
}
