import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

interface StepProgressProps {
  /** Counted from 1. */
  step: number;
  total: number;
}

export function StepProgress({ step, total }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('step', { step, total })} style={styles.row}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
