import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

interface FieldBoxProps {
  hasError: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outline of a text or select field. */
export function FieldBox({ hasError, isFocused, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
