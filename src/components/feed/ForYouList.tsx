import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ForYouFallback } from '@/components/eligibility/ForYouFallback';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { OpportunityListCard } from '@/components/opportunities/OpportunityListCard';
import { OpportunityListSkeleton } from '@/components/opportunities/OpportunityListSkeleton';
import { PagedList, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useForYouOpportunities } from '@/hooks/eligibility/useForYouOpportunities';
import { toOpportunityFilters, type FeedFilters } from '@/stores/filters';

export function ForYouList({ filters }: { filters: FeedFilters }): ReactElement {
  const { t } = useTranslation('feed');
  const forYou = useForYouOpportunities(toOpportunityFilters(filters));
  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      <Text variant="secondary" color="textSecondary">
        {t('forYouHint')}
      </Text>
    </View>
  );

  return (
    <PagedList
      data={forYou.opportunities}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OpportunityListCard opportunity={item} />}
      refreshing={forYou.isRefreshing}
      onRefresh={forYou.retry}
      ListHeaderComponent={forYou.opportunities.length > 0 ? header : null}
      ListEmptyComponent={<ForYouFallback forYou={forYou} skeleton={<OpportunityListSkeleton />} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
