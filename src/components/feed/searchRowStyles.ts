import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

/** Shared by Feed and Search, so that the box keeps its position when Search opens. */
export const searchRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  searchBox: { flex: 1 },
});
