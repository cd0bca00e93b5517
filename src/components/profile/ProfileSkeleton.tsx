import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

const BLOCK_HEIGHTS = {
  myId: [316, 48, 132],
  publicProfile: [200, 132, 96],
  sections: [72, 168, 240],
  form: [64, 220],
} as const;

export type ProfileSkeletonShape = keyof typeof BLOCK_HEIGHTS;

export function ProfileSkeleton({ shape }: { shape: ProfileSkeletonShape }): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.blocks}>
        {BLOCK_HEIGHTS[shape].map((height) => (
          <Skeleton key={height} height={height} borderRadius={radius.card} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
});
