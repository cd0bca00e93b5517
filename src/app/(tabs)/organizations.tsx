import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { OrganizationDirectory } from '@/components/organizations/OrganizationDirectory';
import { Screen, TabHeader } from '@/components/ui';

export default function OrganizationsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('tabs.organizations')} actions={<NotificationBell />} />}>
      <OrganizationDirectory />
    </Screen>
  );
}
