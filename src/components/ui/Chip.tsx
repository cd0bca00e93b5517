import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={touchableProps.accessibilityLabel ?? label}
      aria-selected={isSelected}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondary" weight="semibold" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: sizes.chip / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
