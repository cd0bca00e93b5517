import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { EmptyState, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { MIN_QUERY_LENGTH } from '@/hooks/opportunities/useOpportunitySearch';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';

import { RecentSearchList } from './RecentSearchList';

interface SearchIdleStateProps {
  text: string;
  onSelectQuery: (query: string) => void;
}

/** Shown while `text` is too short to search for. */
export function SearchIdleState({ text, onSelectQuery }: SearchIdleStateProps): ReactElement {
  const { t } = useTranslation('search');
  const { queries, removeQuery, clearQueries } = useRecentSearches();

  return (
    <View style={styles.content}>
      <OfflineBanner />
      {text.trim() !== '' && (
        <Text variant="secondary" color="textSecondary" aria-live="polite">
          {t('tooShort', { minimum: MIN_QUERY_LENGTH })}
        </Text>
      )}
      {queries?.length === 0 && (
        <EmptyState icon="search" title={t('idle.title')} message={t('idle.message')} />
      )}
      {queries && queries.length > 0 && (
        <RecentSearchList
          queries={queries}
          onSelect={onSelectQuery}
          onRemove={removeQuery}
          onClear={clearQueries}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
});
