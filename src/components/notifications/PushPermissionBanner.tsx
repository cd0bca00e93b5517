import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/data/useNotificationPermission';

interface PushPermissionBannerProps {
  /** Also shows the banner, with a button that prompts, while the system can still ask. */
  isPermissionNeeded?: boolean;
}

export function PushPermissionBanner({
  isPermissionNeeded = false,
}: PushPermissionBannerProps): ReactElement | null {
  const { t } = useTranslation(['notifications', 'common']);
  const { linkOpener } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title={t('permission.denied.title')}
        message={t('permission.denied.message')}
        action={{
          label: t('common:actions.openSettings'),
          onPress: () => void linkOpener.openSystemSettings(),
        }}
      />
    );
  }
  if (permission === 'undetermined' && isPermissionNeeded) {
    return (
      <Notice
        icon="notifications-active"
        title={t('permission.undetermined.title')}
        message={t('permission.undetermined.message')}
        action={{
          label: t('permission.undetermined.action'),
          onPress: () => void requestPermission(),
        }}
      />
    );
  }
  return null;
}
