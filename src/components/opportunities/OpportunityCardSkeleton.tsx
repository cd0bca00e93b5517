import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';

export function OpportunityCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Skeleton width={44} height={44} borderRadius={radius.control} />
        <View style={styles.lines}>
          <Skeleton width="85%" height={16} />
          <Skeleton width="50%" height={12} />
        </View>
      </View>
      <Skeleton width="40%" height={12} />
      <View style={styles.badges}>
        <Skeleton width={104} height={sizes.badge} borderRadius={radius.round} />
        <Skeleton width={92} height={sizes.badge} borderRadius={radius.round} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  badges: { flexDirection: 'row', justifyContent: 'space-between' },
});
