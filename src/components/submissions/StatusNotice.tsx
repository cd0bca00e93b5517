import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/generated';
import { translateRejectReason } from '@/api/translateRejectReason';
import { Notice } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';

/** Says why a submission was rejected or removed. */
export function StatusNotice({
  submission,
}: {
  submission: SubmissionSummary;
}): ReactElement | null {
  const { t } = useTranslation('submit');
  const language = useLanguage();
  const { rejectReason, rejectReasonCode, archiveReason } = submission;
  if (archiveReason === 'fake') return <Notice tone="danger" message={t('removedNotice')} />;
  if (rejectReason === null) return null;

  return (
    <Notice
      tone="danger"
      title={t('rejectReason')}
      message={translateRejectReason(rejectReason, rejectReasonCode, language)}
    />
  );
}
