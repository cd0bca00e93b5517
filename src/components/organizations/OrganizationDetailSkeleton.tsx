import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpportunityCardSkeleton } from '@/components/opportunities/OpportunityCardSkeleton';
import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

export function OrganizationDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.stack}>
        <Card style={styles.stack}>
          <Skeleton height={104} borderRadius={radius.control} />
          <Skeleton width="70%" height={22} />
          <Skeleton width="50%" height={22} borderRadius={radius.round} />
          <Skeleton height={14} />
          <Skeleton width="80%" height={14} />
        </Card>
        <Skeleton width="45%" height={18} />
        <OpportunityCardSkeleton />
        <OpportunityCardSkeleton />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
