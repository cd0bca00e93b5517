import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { OpportunityListSkeleton } from '@/components/opportunities/OpportunityListSkeleton';
import { EmptyState } from '@/components/ui';
import type { OpportunitySearch } from '@/hooks/opportunities/useOpportunitySearch';
import { isolateText } from '@/utils/textDirection';

interface SearchEmptyStateProps {
  search: OpportunitySearch;
  hasFilters: boolean;
  onClearFilters: () => void;
}

export function SearchEmptyState({
  search: { status, error, retry, query },
  hasFilters,
  onClearFilters,
}: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation(['search', 'feed']);

  if (status !== 'ready') {
    const skeleton = <OpportunityListSkeleton />;
    return <QueryFallback status={status} error={error} onRetry={retry} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      icon="search-off"
      title={t('noResults.title', { query: isolateText(query) })}
      message={t(hasFilters ? 'noResults.messageWithFilters' : 'noResults.message')}
      action={hasFilters ? { label: t('feed:filters.clear'), onPress: onClearFilters } : undefined}
    />
  );
}
