import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextStyle, type TextInputProps } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useLayoutDirection } from '@/hooks/language/useLanguage';
import { useTheme } from '@/hooks/theme/useTheme';
import { getFontStyle } from '@/utils/fontStyle';
import { getTextDirection } from '@/utils/textDirection';

import type { FieldHandle } from './FieldFrame';
import { SheetContext } from './SheetContext';

export interface InputProps extends TextInputProps {
  /** For codes, phone numbers and links. */
  isLeftToRight?: boolean;
  ref?: Ref<FieldHandle>;
}

/** A borderless text input whose font and direction follow what is typed. */
export function Input({
  isLeftToRight = false,
  ref,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const layoutDirection = useLayoutDirection();
  const inputRef = useRef<FieldHandle | null>(null);
  const InputComponent = use(SheetContext) ? BottomSheetTextInput : TextInput;
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  const { value, placeholder = '', multiline } = inputProps;
  const { fontFamily, fontSize, lineHeight } = getFontStyle(value || placeholder, 'body');
  const contentDirection = value ? getTextDirection(value) : layoutDirection;
  const direction = isLeftToRight ? 'ltr' : contentDirection;
  const textStyle: TextStyle = {
    fontFamily,
    fontSize,
    // iOS misplaces the caret of a single-line input that has a line height.
    lineHeight: multiline ? lineHeight : undefined,
    color: colors.text,
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: direction,
  };

  return (
    <InputComponent
      ref={(input: FieldHandle | null | undefined) => {
        inputRef.current = input ?? null;
      }}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, multiline && styles.multiline, textStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 112,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
