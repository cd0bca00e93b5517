import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityReview } from '@/api/generated';
import { translateRejectReason } from '@/api/translateRejectReason';
import { Notice } from '@/components/ui';
import { useToday } from '@/hooks/dates/useToday';
import { useLanguage } from '@/hooks/language/useLanguage';
import { isOpen } from '@/utils/dates';

interface ReviewStatusNoticeProps {
  review: OpportunityReview;
  hasChanged: boolean;
}

/** Explains why the post cannot be decided on as it was first shown. */
export function ReviewStatusNotice({
  review,
  hasChanged,
}: ReviewStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  const today = useToday();
  const language = useLanguage();
  const { status, archiveReason, rejectReason, rejectReasonCode } = review;

  if (status !== 'pending') {
    return (
      <Notice
        role="alert"
        tone="neutral"
        title={archiveReason ? t(`archive.${archiveReason}.done`) : t(`review.outcomes.${status}`)}
        message={
          rejectReason ? translateRejectReason(rejectReason, rejectReasonCode, language) : undefined
        }
      />
    );
  }
  if (hasChanged) {
    return (
      <Notice
        role="alert"
        tone="warning"
        icon="update"
        title={t('review.editedTitle')}
        message={t('review.editedMessage')}
      />
    );
  }
  return isOpen(review.deadline, today) ? null : (
    <Notice tone="warning" message={t('review.expired')} />
  );
}
