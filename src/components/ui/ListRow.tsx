import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/theme/useIsTextLarge';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; pass null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isPressable = touchableProps.onPress !== undefined;
  const chevron = isPressable && <Icon name="chevron-right" size={22} color="textSecondary" />;
  const content = (
    <>
      {leading ?? (icon && !isTextLarge && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!isPressable) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
