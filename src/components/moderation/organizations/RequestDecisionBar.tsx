import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { approveOrganization, declineOrganization } from '@/api/generated';
import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { Button, ButtonRow } from '@/components/ui';
import { applyModerationChange } from '@/hooks/moderation/moderationQueries';
import { useModerationAction } from '@/hooks/moderation/useModerationAction';
import { showToast } from '@/utils/toast';

export function RequestDecisionBar({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('moderation');
  const [isDeclining, setIsDeclining] = useState(false);
  const approval = useModerationAction({
    send: async () => {
      await applyModerationChange(approveOrganization({ path: { id } }));
      showToast({ tone: 'success', message: t('organizations.approved') });
    },
  });

  return (
    <>
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          label={t('organizations.decline.action')}
          disabled={approval.isPending}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label={t('review.approve')}
          isLoading={approval.isPending}
          onPress={() => approval.run()}
        />
      </ButtonRow>
      <ReasonSheet
        isOpen={isDeclining}
        onClose={() => setIsDeclining(false)}
        title={t('organizations.decline.title')}
        hint={t('organizations.decline.hint')}
        confirmLabel={t('organizations.decline.confirm')}
        isDestructive
        isRequired
        send={(reason) =>
          applyModerationChange(declineOrganization({ path: { id }, body: { reason } }))
        }
      />
    </>
  );
}
