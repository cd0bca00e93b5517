import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, type ColorPair, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Overrides `tone`, for example with a category's colours. */
  colorPair?: ColorPair;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
  colorPair,
  style,
}: BadgeProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, background } = colorPair ?? tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} tint={foreground} />}
      <Text variant="badge" tint={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.badge,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.card,
  },
});
