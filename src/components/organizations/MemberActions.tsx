import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyOrganization } from '@/api/generated';
import { Card, Divider, ListRow, SectionHeader } from '@/components/ui';

import { LeaveOrganizationRow } from './LeaveOrganizationRow';

export function MemberActions({ organization }: { organization: MyOrganization }): ReactElement {
  const { t } = useTranslation('organizations');
  const { id } = organization;

  return (
    <>
      <SectionHeader title={t('member.title')} />
      <Card padding="rows">
        <ListRow
          icon="add"
          title={t('member.post')}
          onPress={() => router.navigate(`/submit?organizationId=${id}`)}
        />
        <Divider />
        <ListRow
          icon="list-alt"
          title={t('member.submissions')}
          onPress={() => router.navigate(`/submissions?organizationId=${id}`)}
        />
        <Divider />
        <ListRow
          icon="edit"
          title={t('member.edit')}
          onPress={() => router.navigate(`/organizations/edit?id=${id}`)}
        />
        <Divider />
        <LeaveOrganizationRow organization={organization} />
      </Card>
    </>
  );
}
