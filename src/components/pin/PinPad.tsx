import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useTheme } from '@/hooks/theme/useTheme';

import { useLeftToRightRow } from './useLeftToRightRow';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinPadProps {
  canSubmit: boolean;
  isSubmitting: boolean;
  isCompact: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function PinPad({
  canSubmit,
  isSubmitting,
  isCompact,
  onDigit,
  onDelete,
  onSubmit,
}: PinPadProps): ReactElement {
  const { t } = useTranslation(['pin', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const gap = isCompact ? spacing.sm : spacing.md;
  const rowStyle = [useLeftToRightRow(), { gap }];
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isSubmitting}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text variant="screenTitle" weight="medium" align="center">
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, { gap }]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <Touchable
          aria-label={t('deleteDigit')}
          disabled={isSubmitting}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace" size={24} isMirrored={false} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('common:actions.continue')}
          aria-busy={isSubmitting}
          disabled={!canSubmit || isSubmitting}
          onPress={onSubmit}
          style={[keyStyle, styles.submitKey]}
        >
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="arrow-forward" size={26} color="onPrimary" isMirrored={false} />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  pad: { width: '100%', maxWidth: 318 },
  key: {
    flex: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  compactKey: { minHeight: sizes.control },
  digitKey: { backgroundColor: colors.surface, boxShadow: shadows.card },
  submitKey: { backgroundColor: colors.primary },
}));
