import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyOrganization } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { ConfirmSheet, ListRow } from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useLeaveOrganization } from '@/hooks/organizations/useOrganizationMutations';
import { showToast } from '@/utils/toast';

export function LeaveOrganizationRow({
  organization,
}: {
  organization: MyOrganization;
}): ReactElement {
  const { t } = useTranslation('organizations');
  const runIfOnline = useOnlineGuard();
  const { mutate, isPending } = useLeaveOrganization(organization.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = organization;

  function leaveOrganization(): void {
    mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast({ tone: 'success', message: t('leave.done', { name }) });
      },
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <>
      <ListRow
        icon="logout"
        tone="danger"
        title={t('leave.open')}
        trailing={null}
        onPress={() => runIfOnline(() => setIsConfirming(true))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => runIfOnline(leaveOrganization)}
        title={t('leave.title', { name })}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        isDestructive
        isLoading={isPending}
      />
    </>
  );
}
