import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MyOrganizationList } from '@/components/organizations/MyOrganizationList';
import { MyOrganizationsGate } from '@/components/organizations/MyOrganizationsGate';

export default function MyOrganizationsScreen(): ReactElement {
  const { t } = useTranslation('organizations');

  return (
    <MyOrganizationsGate title={t('mine.title')}>
      {(organizations) => <MyOrganizationList organizations={organizations} />}
    </MyOrganizationsGate>
  );
}
