import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui';
import { useWithdrawSubmission } from '@/hooks/submissions/useWithdrawSubmission';

interface WithdrawSheetProps {
  submission: SubmissionSummary;
  onClose: () => void;
}

export function WithdrawSheet({ submission, onClose }: WithdrawSheetProps): ReactElement {
  const { t } = useTranslation('submit');
  const { mutate, isPending } = useWithdrawSubmission();
  const { id, title, approvedAt } = submission;

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      isLoading={isPending}
      title={t('withdraw.title')}
      message={t(approvedAt ? 'withdraw.publishedMessage' : 'withdraw.message', { title })}
      confirmLabel={t('withdraw.confirm')}
      onConfirm={() => mutate(id, { onSettled: onClose })}
      onClose={onClose}
    />
  );
}
