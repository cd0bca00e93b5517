import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Logo } from './Logo';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  hasLogo?: boolean;
  actions?: ReactNode;
}

export function TabHeader({ title, hasLogo = false, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {hasLogo && <Logo size={32} />}
        <Text
          variant={hasLogo ? 'title' : 'screenTitle'}
          role="heading"
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  title: { maxWidth: '75%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
