import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityReview } from '@/api/generated';
import { ArchiveSheet } from '@/components/moderation/ArchiveSheet';
import { IconButton, StackHeader } from '@/components/ui';
import { useModerationCounts } from '@/hooks/moderation/useModerationQueries';
import type { QueueNavigation } from '@/hooks/moderation/useQueueNavigation';

import { LinkHostBar } from './LinkHostBar';

interface ReviewHeaderProps {
  review: OpportunityReview;
  navigation: QueueNavigation;
}

export function ReviewHeader({ review, navigation }: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation('moderation');
  const total = useModerationCounts().data?.pendingOpportunityCount;
  const [isArchiving, setIsArchiving] = useState(false);
  const isPending = review.status === 'pending';
  const canArchive = review.approvedAt !== null && review.archiveReason !== 'fake';

  return (
    <>
      <StackHeader
        title={isPending && total ? t('review.titleWithCount', { total }) : t('review.title')}
        actions={
          <>
            {canArchive && (
              <IconButton
                icon="archive"
                label={t('archive.action')}
                onPress={() => setIsArchiving(true)}
              />
            )}
            {isPending && navigation.hasNext && (
              <IconButton
                icon="arrow-forward"
                label={t('review.skip')}
                onPress={navigation.openNext}
              />
            )}
          </>
        }
      />
      {review.archiveReason !== 'fake' && <LinkHostBar applyUrl={review.applyUrl} />}
      <ArchiveSheet
        opportunityId={review.id}
        isArchived={review.status === 'archived'}
        isOpen={isArchiving}
        onClose={() => setIsArchiving(false)}
      />
    </>
  );
}
