import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonGroup } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { OpportunityCardSkeleton } from './OpportunityCardSkeleton';

export function OpportunityListSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.list}>
        {Array.from({ length: count }, (_, index) => (
          <OpportunityCardSkeleton key={index} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
