import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';

export function SubmissionSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.stack}>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.stack}>
            <Skeleton width={150} height={sizes.badge} borderRadius={radius.round} />
            <Skeleton width="85%" height={18} />
            <Skeleton width="60%" height={14} />
            <Skeleton height={sizes.chip} borderRadius={radius.control} />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
