import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineState } from '@/components/feedback/OfflineState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { AlertMeButton } from '@/components/notifications/AlertMeButton';
import { OpportunityListSkeleton } from '@/components/opportunities/OpportunityListSkeleton';
import { EmptyState } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import type { OpportunityList } from '@/hooks/opportunities/useOpportunityPages';
import {
  DEFAULT_FILTERS,
  hasActiveFilters,
  toOpportunityFilters,
  updateFilters,
  type FeedFilters,
} from '@/stores/filters';
import { getLocationName } from '@/utils/locations';

interface FeedEmptyStateProps {
  feed: OpportunityList;
  filters: FeedFilters;
}

export function FeedEmptyState({ feed, filters }: FeedEmptyStateProps): ReactElement {
  const { t } = useTranslation('feed');
  const language = useLanguage();
  const { status, error, retry, isFromCache } = feed;

  if (status === 'offline') {
    return (
      <OfflineState
        title={t('firstLaunchOffline.title')}
        message={t('firstLaunchOffline.message')}
        onRetry={retry}
      />
    );
  }
  if (status !== 'ready') {
    const skeleton = <OpportunityListSkeleton />;
    return <QueryFallback status={status} error={error} onRetry={retry} skeleton={skeleton} />;
  }
  if (hasActiveFilters(filters)) {
    const location = filters.location && getLocationName(filters.location, language);
    return (
      <EmptyState
        title={t('noMatch.title')}
        message={location ? t('noMatch.messageWithLocation', { location }) : t('noMatch.message')}
        action={{ label: t('filters.clear'), onPress: () => updateFilters(DEFAULT_FILTERS) }}
      >
        <AlertMeButton filters={toOpportunityFilters(filters)} />
      </EmptyState>
    );
  }
  if (isFromCache) {
    return (
      <OfflineState
        title={t('expiredCache.title')}
        message={t('expiredCache.message')}
        onRetry={retry}
      />
    );
  }
  return (
    <EmptyState
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: 'add', onPress: () => router.navigate('/submit') }}
    />
  );
}
