import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityReview } from '@/api/generated';
import { Button, ButtonRow, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/dates/useToday';
import { approveReview } from '@/hooks/moderation/decisions';
import { useHasElapsed } from '@/hooks/moderation/useHasElapsed';
import { useModerationAction } from '@/hooks/moderation/useModerationAction';
import { isOpen } from '@/utils/dates';
import { showToast } from '@/utils/toast';

import { RejectionSheet } from './RejectionSheet';

// The next post appears under the same button, so a double tap would approve it unread.
const APPROVAL_DELAY_MS = 700;

interface DecisionBarProps {
  review: OpportunityReview;
  /** Approval would publish a poster that the moderator has not seen. */
  isAwaitingPoster: boolean;
  /** Unlike `onDecided`, it is also called after the user has left the screen. */
  onPublished: () => void;
  onDecided: () => void;
}

export function DecisionBar({
  review,
  isAwaitingPoster,
  onPublished,
  onDecided,
}: DecisionBarProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { haptics } = useServices();
  const today = useToday();
  const isApprovalEnabled =
    useHasElapsed(APPROVAL_DELAY_MS) && isOpen(review.deadline, today) && !isAwaitingPoster;
  const [isRejecting, setIsRejecting] = useState(false);

  function handleDecision(outcome: 'approved' | 'rejected'): void {
    void haptics.playSuccess();
    showToast({ tone: 'success', message: t(`review.${outcome}`, { title: review.title }) });
    onDecided();
  }

  const approval = useModerationAction({
    send: () => approveReview(review).then(onPublished),
    onSuccess: () => handleDecision('approved'),
  });

  return (
    <>
      {isAwaitingPoster && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('review.poster.waiting')}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          label={t('review.reject')}
          disabled={approval.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label={t('review.approve')}
          disabled={!isApprovalEnabled}
          isLoading={approval.isPending}
          onPress={() => approval.run()}
        />
      </ButtonRow>
      <RejectionSheet
        review={review}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        onSuccess={() => handleDecision('rejected')}
      />
    </>
  );
}
