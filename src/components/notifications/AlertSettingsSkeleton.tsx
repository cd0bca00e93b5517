import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';

const CHIP_WIDTHS_BY_CARD = [
  [80, 120, 124, 180, 128, 124],
  [88, 88],
];

export function AlertSettingsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {CHIP_WIDTHS_BY_CARD.map((chipWidths, cardIndex) => (
        <Card key={cardIndex} style={styles.card}>
          <Skeleton width="45%" />
          <Skeleton width="85%" />
          <View style={styles.chips}>
            {chipWidths.map((width, index) => (
              <Skeleton key={index} width={width} height={sizes.chip} borderRadius={radius.round} />
            ))}
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
