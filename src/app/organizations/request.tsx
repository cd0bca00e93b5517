import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MyOrganizationsGate } from '@/components/organizations/MyOrganizationsGate';
import { OrganizationRequestForm } from '@/components/organizations/OrganizationRequestForm';

export default function OrganizationRequestScreen(): ReactElement {
  const { t } = useTranslation('organizations');
  const { copyId } = useLocalSearchParams<{ copyId?: string }>();

  return (
    <MyOrganizationsGate title={t('request.title')}>
      {(organizations) => (
        <OrganizationRequestForm original={organizations.find(({ id }) => id === copyId)} />
      )}
    </MyOrganizationsGate>
  );
}
