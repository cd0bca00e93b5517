import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { getFilterCriteria } from '@/hooks/notifications/alertCriteria';
import { useAddAlert } from '@/hooks/notifications/useAddAlert';
import type { OpportunityFilters } from '@/offline/filterOpportunities';
import { showToast } from '@/utils/toast';

function openAlertSettings(): void {
  router.navigate('/settings/alerts');
}

export function AlertMeButton({ filters }: { filters: OpportunityFilters }): ReactElement {
  const { t } = useTranslation('notifications');
  const { isActive, isSaving, addAlert } = useAddAlert(getFilterCriteria(filters), () =>
    showToast({
      tone: 'success',
      message: t('alertMe.added'),
      action: { label: t('alertMe.edit'), onPress: openAlertSettings },
    }),
  );

  return (
    <Button
      variant="text"
      icon={isActive ? 'notifications-active' : 'notifications-none'}
      label={t(isActive ? 'alertMe.active' : 'alertMe.label')}
      isLoading={isSaving}
      onPress={isActive ? openAlertSettings : addAlert}
    />
  );
}
