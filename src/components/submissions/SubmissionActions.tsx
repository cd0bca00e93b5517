import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/generated';
import { Button, ButtonRow, type ButtonProps } from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useDisplayStatus } from '@/hooks/submissions/useDisplayStatus';

interface SubmissionActionsProps extends Pick<ButtonProps, 'size'> {
  submission: SubmissionSummary;
  onWithdraw: () => void;
}

export function SubmissionActions({
  submission,
  size,
  onWithdraw,
}: SubmissionActionsProps): ReactElement | null {
  const { t } = useTranslation('submit');
  const runIfOnline = useOnlineGuard();
  const status = useDisplayStatus(submission);
  if (status === 'removed') return null;
  const { id, canWithdraw } = submission;
  const canEdit = submission.canEdit && status !== 'archived';

  return (
    <ButtonRow>
      {canEdit ? (
        <Button
          size={size}
          variant="tonal"
          icon="edit"
          label={t(status === 'rejected' ? 'actions.resubmit' : 'actions.edit')}
          onPress={() => router.navigate(`/submit?editId=${id}`)}
        />
      ) : (
        <Button
          size={size}
          variant="tonal"
          icon="replay"
          label={t('actions.postAgain')}
          onPress={() => router.navigate(`/submit?copyId=${id}`)}
        />
      )}
      {canWithdraw && (
        <Button
          size={size}
          variant="secondary"
          label={t('actions.withdraw')}
          onPress={() => runIfOnline(onWithdraw)}
        />
      )}
      {status === 'live' && (
        <Button
          size={size}
          variant="secondary"
          label={t('actions.view')}
          onPress={() => router.navigate(`/o/${id}`)}
        />
      )}
    </ButtonRow>
  );
}
