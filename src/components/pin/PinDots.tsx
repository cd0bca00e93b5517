import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

import { MAX_PIN_LENGTH } from './pinLength';
import { useLeftToRightRow } from './useLeftToRightRow';

export function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation('pin');
  const styles = useStyles();
  const rowStyle = useLeftToRightRow();

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('digitsEntered', { count: digitCount })}
      style={[rowStyle, styles.dots]}
    >
      {Array.from({ length: MAX_PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { justifyContent: 'center', gap: spacing.lg },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
