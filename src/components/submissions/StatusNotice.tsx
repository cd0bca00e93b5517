import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/generated';
import { Notice } from '@/components/ui';

// The one reason that the server writes itself, and that therefore needs a translation.
const EXPIRED_REJECT_REASON = 'The deadline passed before this could be reviewed.';

/** Says why a submission was rejected or removed. */
export function StatusNotice({
  submission,
}: {
  submission: SubmissionSummary;
}): ReactElement | null {
  const { t } = useTranslation('submit');
  const { rejectReason, archiveReason } = submission;
  if (archiveReason === 'fake') return <Notice tone="danger" message={t('removedNotice')} />;
  if (rejectReason === null) return null;

  return (
    <Notice
      tone="danger"
      title={t('rejectReason')}
      message={rejectReason === EXPIRED_REJECT_REASON ? t('expiredRejectReason') : rejectReason}
    />
  );
}
