import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Notice, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import type { OpportunitySearch } from '@/hooks/opportunities/useOpportunitySearch';

/** States where the results come from and how many there are. */
export function SearchSummary({ search }: { search: OpportunitySearch }): ReactElement {
  const { t } = useTranslation('search');
  const isOffline = useIsOffline();
  const count = search.items.length;

  return (
    <View style={styles.summary}>
      <OfflineBanner />
      {search.isFromCache && (
        <Notice
          icon="smartphone"
          title={t('fromCache.title')}
          message={t('fromCache.message')}
          action={isOffline ? undefined : { label: t('fromCache.retry'), onPress: search.retry }}
        />
      )}
      {count > 0 && (
        <Text variant="label" color="textSecondary" aria-live="polite">
          {search.hasMore
            ? t('partialResultCount', { loadedCount: count })
            : t('resultCount', { count })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
});
