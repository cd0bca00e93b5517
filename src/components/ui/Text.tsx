import { Children, type ReactElement, type ReactNode } from 'react';
import {
  I18nManager,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { Direction } from '@/constants/languages';
import { typography, type ColorName, type FontWeight, type TextVariant } from '@/constants/theme';
import { useLayoutDirection } from '@/hooks/language/useLanguage';
import { useTheme } from '@/hooks/theme/useTheme';
import { getFontStyle } from '@/utils/fontStyle';
import { getDirectionMark, getTextDirection } from '@/utils/textDirection';

// Body text can double. Headings stop at the same size, so that a long word still fits a line.
const MAX_SCALED_FONT_SIZE = 32;

/** `start` and `end` follow the interface; `content` follows the text's own direction. */
type Alignment = 'start' | 'end' | 'center' | 'content';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** A theme colour that has no `ColorName`, such as a category's; overrides `color`. */
  tint?: string;
  align?: Alignment;
  /** For codes, phone numbers and links. */
  isLeftToRight?: boolean;
}

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

function getTextAlign(
  align: Alignment,
  layoutDirection: Direction,
  textDirection: Direction,
): TextStyle['textAlign'] {
  if (align === 'center') {
    return 'center';
  }
  const startsAtRight = (align === 'content' ? textDirection : layoutDirection) === 'rtl';
  const isRightAligned = align === 'end' ? !startsAtRight : startsAtRight;
  // React Native swaps 'left' and 'right' when the native layout is right to left.
  const areSidesSwapped = Boolean(I18nManager.isRTL && I18nManager.doLeftAndRightSwapInRTL);
  return isRightAligned === areSidesSwapped ? 'left' : 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  tint,
  selectable,
  align = selectable ? 'content' : 'start',
  isLeftToRight = false,
  'aria-live': liveRegion,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const layoutDirection = useLayoutDirection();
  const plainText = getPlainText(children);
  const textDirection = isLeftToRight ? 'ltr' : getTextDirection(plainText);
  const textStyle: TextStyle = {
    ...getFontStyle(plainText, variant, weight),
    color: tint ?? colors[color],
    textAlign: getTextAlign(align, layoutDirection, textDirection),
    writingDirection: textDirection,
  };

  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)}
      {...textProps}
      // Unlike View, the native Text does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      selectable={selectable}
      style={[styles.text, textStyle, style]}
    >
      {getDirectionMark(plainText, textDirection)}
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, includeFontPadding: false },
});
