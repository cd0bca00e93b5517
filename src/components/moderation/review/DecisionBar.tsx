import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityReview } from '@/api/generated';
import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { Button, ButtonRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/dates/useToday';
import { approveReview, rejectReview } from '@/hooks/moderation/decisions';
import { useHasElapsed } from '@/hooks/moderation/useHasElapsed';
import { useModerationAction } from '@/hooks/moderation/useModerationAction';
import { isOpen } from '@/utils/dates';
import { showToast } from '@/utils/toast';

// The next post appears under the same button, so a double tap would approve it unread.
const APPROVAL_DELAY_MS = 700;
const COMMON_REASONS = [
  'payment',
  'unverified',
  'duplicate',
  'incomplete',
  'link',
  'expired',
] as const;

interface DecisionBarProps {
  review: OpportunityReview;
  onDecided: () => void;
}

export function DecisionBar({ review, onDecided }: DecisionBarProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { haptics } = useServices();
  const today = useToday();
  const isApprovalEnabled = useHasElapsed(APPROVAL_DELAY_MS) && isOpen(review.deadline, today);
  const [isRejecting, setIsRejecting] = useState(false);

  function handleDecision(outcome: 'approved' | 'rejected'): void {
    void haptics.playSuccess();
    showToast({ tone: 'success', message: t(`review.${outcome}`, { title: review.title }) });
    onDecided();
  }

  const approval = useModerationAction(
    () => approveReview(review),
    () => handleDecision('approved'),
  );

  return (
    <>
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
          onPress={approval.run}
        />
      </ButtonRow>
      <ReasonSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('reject.title')}
        hint={t('reject.hint')}
        confirmLabel={t('reject.confirm')}
        isDestructive
        isRequired
        suggestions={COMMON_REASONS.map((reason) => ({
          label: t(`reject.reasons.${reason}.label`),
          text: t(`reject.reasons.${reason}.text`),
        }))}
        send={(reason) => rejectReview(review, reason)}
        onSuccess={() => handleDecision('rejected')}
      />
    </>
  );
}
