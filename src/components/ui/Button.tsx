import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { radius, sizes, spacing, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useTheme } from '@/hooks/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'accent',
  tonal: 'accent',
  text: 'accent',
  danger: 'onPrimary',
  dangerSecondary: 'danger',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={touchableProps.accessibilityLabel ?? label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant={size === 'small' ? 'label' : 'bodyStrong'} color={color} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  small: { paddingHorizontal: spacing.lg, borderRadius: radius.round },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.accentMuted },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.destructive },
  dangerSecondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
