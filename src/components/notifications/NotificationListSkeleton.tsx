import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

import { NOTIFICATION_ICON_SIZE } from './NotificationSummary';

const ROW_COUNT = 6;

export function NotificationListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton
            width={NOTIFICATION_ICON_SIZE}
            height={NOTIFICATION_ICON_SIZE}
            borderRadius={radius.control}
          />
          <View style={styles.texts}>
            <Skeleton width="50%" />
            <Skeleton width="90%" />
            <Skeleton width="25%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: spacing.sm },
});
