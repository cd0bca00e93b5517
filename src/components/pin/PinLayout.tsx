import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';

import { useIsCompactWindow } from './useIsCompactWindow';

interface PinLayoutProps {
  title: string;
  subtitle: string;
  /** Omit it where a short window needs the space. */
  icon?: IconName;
  tone?: Tone;
  children: ReactNode;
}

/** A centred, scrolling column. Its steps replace each other in place, so it announces `title`. */
export function PinLayout({ title, subtitle, icon, tone, children }: PinLayoutProps): ReactElement {
  const isCompact = useIsCompactWindow();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
      {icon && <IconTile icon={icon} tone={tone} size={64} />}
      <View style={styles.labels}>
        <Text variant="screenTitle" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {subtitle}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  compactContent: { gap: spacing.md, paddingBottom: spacing.sm },
  labels: { maxWidth: 320, gap: spacing.xs },
});
