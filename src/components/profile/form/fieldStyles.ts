import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const fieldStyles = StyleSheet.create({
  card: { gap: spacing.lg },
});
