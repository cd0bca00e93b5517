import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';

interface OpportunityFactProps {
  icon: IconName;
  label: string;
  value: string;
}

/** One cell of a wrapping grid: two per row, or one when its text needs more than half. */
export function OpportunityFact({ icon, label, value }: OpportunityFactProps): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <IconTile icon={icon} />
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="label" weight="bold" selectable align="start">
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { minWidth: '49%', maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flexShrink: 1 },
});
