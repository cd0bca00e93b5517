import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { OpportunityDetailSkeleton } from '@/components/opportunities/OpportunityDetailSkeleton';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { useDeferredUntilUnmount } from '@/hooks/moderation/useDeferredUntilUnmount';
import { useOpportunityReview } from '@/hooks/moderation/useModerationQueries';
import { useQueueNavigation } from '@/hooks/moderation/useQueueNavigation';
import { invalidateOpportunities } from '@/hooks/opportunities/invalidateOpportunities';

import { ReviewContent } from './ReviewContent';

export function ReviewScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useOpportunityReview(id);
  const status = useQueryStatus(query);
  const navigation = useQueueNavigation(id);
  // Downloading the feed after every approval would cost more data than the queue itself.
  const refreshFeed = useDeferredUntilUnmount(invalidateOpportunities);

  if (query.data) {
    return (
      <ReviewContent
        key={id}
        review={query.data}
        navigation={navigation}
        onPublished={refreshFeed}
      />
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('review.title')} />}>
      <QueryFallback
        status={status}
        error={query.error}
        onRetry={() => void query.refetch()}
        skeleton={<OpportunityDetailSkeleton />}
      />
    </ScrollScreen>
  );
}
