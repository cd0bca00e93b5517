import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, sizes, spacing, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useTheme } from '@/hooks/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_DISPLAYED_COUNT = 99;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name; it must state `count` when there is one. */
  label: string;
  variant?: 'plain' | 'outlined';
  color?: ColorName;
  size?: number;
  count?: number;
  countColor?: 'destructive' | 'primary';
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size,
  count = 0,
  countColor = 'destructive',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
    >
      <Icon name={icon} color={color} size={size} />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colors[countColor] }]}>
          <Text variant="tabLabel" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  outlined: {
    minWidth: sizes.control,
    minHeight: sizes.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  count: {
    position: 'absolute',
    top: 3,
    end: 3,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
