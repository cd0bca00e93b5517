import { fontFamilies } from '@/constants/fonts';
import { typography, type FontWeight, type TextVariant } from '@/constants/theme';

import { hasArabicScript } from './textDirection';

const ARABIC_SIZE_INCREMENT = 1;
const ARABIC_LINE_HEIGHT_RATIO = 1.6;

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** Returns the face and metrics that render `text` in `variant`, chosen by the script of `text`. */
export function getFontStyle(
  text: string,
  variant: TextVariant,
  weight: FontWeight = typography[variant].weight,
): FontStyle {
  const { fontSize, lineHeight } = typography[variant];
  if (!hasArabicScript(text)) {
    return { fontFamily: fontFamilies.latin[weight], fontSize, lineHeight };
  }
  const arabicFontSize = fontSize + ARABIC_SIZE_INCREMENT;
  return {
    fontFamily: fontFamilies.arabic[weight],
    fontSize: arabicFontSize,
    lineHeight: Math.round(arabicFontSize * ARABIC_LINE_HEIGHT_RATIO),
  };
}
