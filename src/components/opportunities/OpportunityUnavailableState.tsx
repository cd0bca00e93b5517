import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { EmptyState } from '@/components/ui';
import type { OpportunityResult } from '@/hooks/opportunities/useOpportunity';

import { OpportunityDetailSkeleton } from './OpportunityDetailSkeleton';

/** What the detail screen shows while it has no content to show. */
export function OpportunityUnavailableState({
  result: { opportunity, status, error, retry },
}: {
  result: OpportunityResult;
}): ReactElement {
  const { t } = useTranslation('opportunity');
  const action = { label: t('browse'), onPress: () => router.dismissTo('/') };

  if (opportunity?.availability === 'removed') {
    return (
      <EmptyState
        icon="gpp-bad"
        tone="danger"
        title={t('removedState.title')}
        message={t('removedState.message', { title: opportunity.title })}
        action={action}
      />
    );
  }
  if (status === 'notFound') {
    return (
      <EmptyState
        icon="search-off"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={action}
      />
    );
  }
  const skeleton = <OpportunityDetailSkeleton />;
  return <QueryFallback status={status} error={error} onRetry={retry} skeleton={skeleton} />;
}
