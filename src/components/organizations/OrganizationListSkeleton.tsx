import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

import { HEADING_AVATAR_SIZE } from './OrganizationHeading';

export function OrganizationListSkeleton({ count = 5 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.stack}>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} style={styles.stack}>
            <View style={styles.heading}>
              <Skeleton
                width={HEADING_AVATAR_SIZE}
                height={HEADING_AVATAR_SIZE}
                borderRadius={radius.control}
              />
              <View style={styles.names}>
                <Skeleton width="75%" height={16} />
                <Skeleton width="40%" height={12} />
              </View>
            </View>
            <Skeleton width="90%" height={12} />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: spacing.sm },
});
