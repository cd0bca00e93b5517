import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';

import { COVER_HEIGHT } from './CategoryCover';

export function OpportunityDetailSkeleton(): ReactElement {
  const factRow = (
    <View style={styles.row}>
      <Skeleton width="47%" height={38} borderRadius={radius.control} />
      <Skeleton width="47%" height={38} borderRadius={radius.control} />
    </View>
  );

  return (
    <SkeletonGroup>
      <View style={styles.stack}>
        <Skeleton height={COVER_HEIGHT} borderRadius={radius.card} />
        <Card style={styles.stack}>
          <View style={styles.row}>
            <Skeleton width={104} height={sizes.badge} borderRadius={radius.round} />
            <Skeleton width={92} height={sizes.badge} borderRadius={radius.round} />
          </View>
          <Skeleton width="90%" height={22} />
          <Skeleton width="55%" height={22} />
          {factRow}
          {factRow}
        </Card>
        <Card style={styles.stack}>
          <Skeleton width="30%" height={18} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
