import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OpportunitySummary } from '@/api/generated';
import { IconTile, ListRow } from '@/components/ui';
import { CATEGORY_ICONS } from '@/constants/opportunities';
import { radius, spacing } from '@/constants/theme';
import { useSummaryLine } from '@/hooks/submissions/useSummaryLine';
import { createStyles } from '@/hooks/theme/createStyles';
import { useTheme } from '@/hooks/theme/useTheme';

interface SimilarOpportunityRowProps {
  opportunity: OpportunitySummary;
  onPress: () => void;
}

export function SimilarOpportunityRow({
  opportunity,
  onPress,
}: SimilarOpportunityRowProps): ReactElement {
  const styles = useStyles();
  const { category, title } = opportunity;
  const colorPair = useTheme().categories[category];

  return (
    <View style={styles.frame}>
      <ListRow
        title={title}
        subtitle={useSummaryLine(opportunity)}
        leading={<IconTile icon={CATEGORY_ICONS[category]} colorPair={colorPair} />}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
}));
