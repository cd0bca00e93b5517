import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';

const CARD_COUNT = 3;

export function ModerationSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.list}>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index} style={styles.list}>
            <Skeleton width={96} height={sizes.badge} borderRadius={radius.round} />
            <Skeleton width="85%" height={18} />
            <Skeleton width="55%" height={14} />
            <Skeleton height={sizes.control} borderRadius={radius.control} />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
