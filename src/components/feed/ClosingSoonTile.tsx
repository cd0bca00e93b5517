import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OpportunitySummary } from '@/api/generated';
import { formatDeadlineCountdown } from '@/components/opportunities/deadlineCountdown';
import { openOpportunity } from '@/components/opportunities/openOpportunity';
import { Badge, DiamondPattern, Text, Touchable } from '@/components/ui';
import { brandColors, radius, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/dates/useToday';
import { useTheme } from '@/hooks/theme/useTheme';
import { getDaysUntil } from '@/utils/dates';

const TILE_WIDTH = 168;
const MAX_WIDTH_SCALE = 1.6;
const PATTERN_TILE_SIZE = 26;

export function ClosingSoonTile({
  opportunity: { id, title, category, deadline },
}: {
  opportunity: OpportunitySummary;
}): ReactElement {
  const { t } = useTranslation('opportunity');
  const { categories, colors } = useTheme();
  const width = TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_WIDTH_SCALE);
  const daysLeft = getDaysUntil(deadline, useToday());
  const phrases = [formatDeadlineCountdown(daysLeft, t), title, t(`categories.${category}`)];

  return (
    <Touchable
      accessibilityLabel={phrases.join(t('listSeparator'))}
      onPress={() => openOpportunity(id)}
      style={[styles.tile, { width, backgroundColor: categories[category].cover }]}
    >
      <View style={styles.pattern}>
        <DiamondPattern tileSize={PATTERN_TILE_SIZE} />
      </View>
      <Badge
        icon="schedule"
        label={formatDeadlineCountdown(daysLeft, t, 'shortCountdown')}
        colorPair={{ foreground: colors.onPrimary, background: brandColors.scrim }}
        style={styles.badge}
      />
      <Text variant="label" weight="bold" color="onPrimary" numberOfLines={2}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 104,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  pattern: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: PATTERN_TILE_SIZE * 3,
    height: PATTERN_TILE_SIZE * 2,
  },
  badge: { alignSelf: 'flex-start' },
});
