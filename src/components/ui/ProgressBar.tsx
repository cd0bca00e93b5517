import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

import { getProgressAccessibilityProps } from './getProgressAccessibilityProps';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
}

export function ProgressBar({ percent, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();

  return (
    <View {...getProgressAccessibilityProps(percent, label)} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.primary },
}));
