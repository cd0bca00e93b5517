import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MyOrganizationsGate } from '@/components/organizations/MyOrganizationsGate';
import { OrganizationEditForm } from '@/components/organizations/OrganizationEditForm';
import { OrganizationUnavailableState } from '@/components/organizations/OrganizationUnavailableState';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useMembership } from '@/hooks/organizations/useMyOrganizations';

export default function OrganizationEditScreen(): ReactElement {
  const { t } = useTranslation('organizations');
  const membership = useMembership(useLocalSearchParams<{ id: string }>().id);

  if (membership) return <OrganizationEditForm organization={membership} />;
  return (
    <MyOrganizationsGate title={t('edit.title')}>
      {() => (
        <ScrollScreen header={<StackHeader title={t('edit.title')} />}>
          <OrganizationUnavailableState reason="notMember" />
        </ScrollScreen>
      )}
    </MyOrganizationsGate>
  );
}
