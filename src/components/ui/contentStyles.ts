import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const contentStyles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxxl },
  stack: { flexGrow: 1, gap: spacing.md },
});
