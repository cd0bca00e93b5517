import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityReview } from '@/api/generated';
import { EligibilityCard } from '@/components/eligibility/EligibilityCard';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { OpportunityDetailBody } from '@/components/opportunities/OpportunityDetailBody';
import { Button, Notice, ScrollScreen, SectionCard } from '@/components/ui';
import type { QueueNavigation } from '@/hooks/moderation/useQueueNavigation';

import { ChangeNotice } from './ChangeNotice';
import { DecisionBar } from './DecisionBar';
import { FlagNotice } from './FlagNotice';
import { ReviewHeader } from './ReviewHeader';
import { ReviewPoster } from './ReviewPoster';
import { ReviewStatusNotice } from './ReviewStatusNotice';
import { SubmitterCard } from './SubmitterCard';

interface ReviewContentProps {
  review: OpportunityReview;
  navigation: QueueNavigation;
  onPublished: () => void;
}

export function ReviewContent({
  review,
  navigation,
  onPublished,
}: ReviewContentProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [firstReview] = useState(review);
  const [loadedImageUrl, setLoadedImageUrl] = useState<string | null>(null);
  const { imageUrl, previousRejectReason } = review;
  const isPending = review.status === 'pending';
  const nextButton = firstReview.status === 'pending' && (
    <Button label={t('review.next')} onPress={navigation.openNext} />
  );

  return (
    <ScrollScreen
      // A new version starts from the top, with a new approval delay.
      key={review.version}
      header={<ReviewHeader review={review} navigation={navigation} />}
      footer={
        isPending ? (
          <DecisionBar
            review={review}
            isAwaitingPoster={imageUrl !== null && imageUrl !== loadedImageUrl}
            onPublished={onPublished}
            onDecided={navigation.openNext}
          />
        ) : (
          nextButton
        )
      }
    >
      <OfflineBanner />
      <ReviewStatusNotice review={review} hasChanged={review.version !== firstReview.version} />
      {isPending && previousRejectReason && (
        <Notice
          tone="warning"
          icon="replay"
          title={t('review.previousRejection')}
          message={previousRejectReason}
        />
      )}
      {review.flags.map((flag, index) => (
        <FlagNotice key={index} flag={flag} />
      ))}
      {review.approvedAt !== null && (isPending || review.changes.length > 0) && (
        <SectionCard
          title={t('changes.title')}
          description={review.changes.length === 0 ? t('changes.none') : undefined}
        >
          {review.changes.map((change) => (
            <ChangeNotice key={change.field} change={change} />
          ))}
        </SectionCard>
      )}
      {imageUrl !== null && (
        <ReviewPoster
          title={review.title}
          imageUrl={imageUrl}
          onLoad={() => setLoadedImageUrl(imageUrl)}
        />
      )}
      <OpportunityDetailBody opportunity={{ ...review, imageUrl: null }} hasCategoryCover={false}>
        <SubmitterCard review={review} />
        <EligibilityCard opportunity={review} isPreview />
      </OpportunityDetailBody>
    </ScrollScreen>
  );
}
