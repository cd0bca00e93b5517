import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface OpportunityFactProps {
  icon: IconName;
  label: string;
  value: string;
}

/** One cell of a wrapping grid: two per row, or one when the text is enlarged. */
export function OpportunityFact({ icon, label, value }: OpportunityFactProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '49%';

  return (
    <View accessible style={[styles.fact, { width }]}>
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
  fact: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
});
