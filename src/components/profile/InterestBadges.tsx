import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryBadge } from '@/components/opportunities/CategoryBadge';
import { Badge } from '@/components/ui';
import { isCategory } from '@/constants/opportunities';
import { spacing } from '@/constants/theme';

export function InterestBadges({ interests }: { interests: string[] }): ReactElement {
  return (
    <View style={styles.badges}>
      {interests.map((interest) =>
        isCategory(interest) ? (
          <CategoryBadge key={interest} category={interest} />
        ) : (
          <Badge key={interest} label={interest} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
