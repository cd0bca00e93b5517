import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyOrganization } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Button, EmptyState, ScrollScreen, StackHeader } from '@/components/ui';
import { useMyOrganizations } from '@/hooks/organizations/useMyOrganizations';

import { MyOrganizationCard } from './MyOrganizationCard';
import { useOpenRequestForm } from './useOpenRequestForm';

export function MyOrganizationList({
  organizations,
}: {
  organizations: MyOrganization[];
}): ReactElement {
  const { t } = useTranslation('organizations');
  const { refetch, dataUpdatedAt } = useMyOrganizations();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const requestAction = { label: t('request.open'), onPress: useOpenRequestForm() };
  const isEmpty = organizations.length === 0;

  // Users open this screen to see a decision, which can be newer than fresh cached data.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('mine.title')} />}
      footer={isEmpty ? undefined : <Button icon="add" {...requestAction} />}
      onRefresh={() => void refreshList()}
      isRefreshing={isRefreshing}
    >
      <OfflineBanner updatedAt={dataUpdatedAt} />
      {organizations.map((organization) => (
        <MyOrganizationCard key={organization.id} organization={organization} />
      ))}
      {isEmpty && (
        <EmptyState
          icon="apartment"
          title={t('mine.empty.title')}
          message={t('mine.empty.message')}
          action={requestAction}
        />
      )}
    </ScrollScreen>
  );
}
