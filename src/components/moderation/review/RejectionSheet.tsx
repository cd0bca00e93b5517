import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityReview } from '@/api/generated';
import { RejectReasonCodeSchema } from '@/api/generated/schemas.gen';
import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { rejectReview } from '@/hooks/moderation/decisions';

const REASON_CODES = RejectReasonCodeSchema.enum.filter((code) => code !== 'expired_in_queue');

interface RejectionSheetProps {
  review: OpportunityReview;
  isOpen: boolean;
  onClose: () => void;
  onSuccess: () => void;
}

export function RejectionSheet({ review, ...sheetProps }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation(['moderation', 'submit']);
  const suggestions = REASON_CODES.map((code) => ({
    code,
    label: t(`reject.reasons.${code}`),
    text: t(`submit:rejectReasons.${code}`),
  }));

  function sendRejection(reason: string): Promise<void> {
    // An edited text has no code, so the submitter reads it as it was typed.
    const reasonCode = suggestions.find(({ text }) => text === reason)?.code;
    return rejectReview(review, { reason, reasonCode });
  }

  return (
    <ReasonSheet
      {...sheetProps}
      title={t('reject.title')}
      hint={t('reject.hint')}
      confirmLabel={t('reject.confirm')}
      isDestructive
      isRequired
      suggestions={suggestions}
      send={sendRejection}
    />
  );
}
