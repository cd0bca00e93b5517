import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

/** The row of main actions at the bottom of a screen, clear of the home bar. */
export function BottomBar({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom: bottom + spacing.md }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
