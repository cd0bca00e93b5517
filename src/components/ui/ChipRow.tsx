import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface ChipRowProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** One horizontally scrolling line of chips; spans the screen and includes its side margins. */
export function ChipRow({ style, ...scrollProps }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollProps}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
