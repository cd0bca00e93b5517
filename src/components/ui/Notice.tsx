import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

interface NoticeProps extends Pick<
  ViewProps,
  'role' | 'aria-live' | 'style' | 'testID' | 'children'
> {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  trailing,
  children,
  style,
  ...viewProps
}: NoticeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View
      {...viewProps}
      style={[styles.notice, action && styles.withAction, { backgroundColor: background }, style]}
    >
      <Icon name={icon} size={20} tint={foreground} />
      <View style={styles.content}>
        {title ? (
          <Text variant="secondary" weight="bold" tint={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" tint={foreground}>
            {message}
          </Text>
        ) : null}
        {children}
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="label" weight="bold" tint={foreground}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} tint={foreground} />
          </Touchable>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  withAction: { paddingBottom: 2 },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
});
