import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {action && <Button variant="text" size="small" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  action: { paddingHorizontal: 0 },
});
