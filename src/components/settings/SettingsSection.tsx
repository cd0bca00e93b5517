import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
});
