import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useClosingSoon } from '@/hooks/opportunities/useClosingSoon';
import { toOpportunityFilters, updateFilters, type FeedFilters } from '@/stores/filters';

import { ClosingSoonTile } from './ClosingSoonTile';

export function ClosingSoonRow({ filters }: { filters: FeedFilters }): ReactElement | null {
  const { t } = useTranslation(['feed', 'common']);
  const opportunities = useClosingSoon(toOpportunityFilters(filters));
  if (opportunities.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('closingSoon')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => updateFilters({ sort: 'closing_soon' }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.tiles}
      >
        {opportunities.map((opportunity) => (
          <ClosingSoonTile key={opportunity.id} opportunity={opportunity} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm },
  row: { marginHorizontal: -spacing.lg },
  tiles: { gap: 10, paddingHorizontal: spacing.lg },
});
