import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/theme/useIsTextLarge';

import { Logo } from './Logo';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  hasLogo?: boolean;
  actions?: ReactNode;
}

export function TabHeader({ title, hasLogo = false, actions }: TabHeaderProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {hasLogo && !isTextLarge && <Logo size={32} />}
        <Text
          variant={hasLogo ? 'title' : 'screenTitle'}
          role="heading"
          maxFontSizeMultiplier={1.2}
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
