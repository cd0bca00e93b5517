import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { themes, radius, spacing } from '@/constants/theme';
import { hideToast, type ToastOptions } from '@/utils/toast';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

// Toasts use the dark palette in both schemes, which sets them apart from the cards behind them.
const { colors, tones, shadows } = themes.dark;

export function ToastMessage({ message, tone = 'neutral', action }: ToastOptions): ReactElement {
  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} size={20} tint={tones[tone].foreground} />
      <Text variant="label" weight="medium" tint={colors.text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={handleAction} style={styles.action}>
          <Text variant="label" weight="bold" tint={colors.accent} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { maxWidth: '40%', justifyContent: 'center' },
});
