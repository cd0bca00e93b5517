import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { useOpenRequestForm } from './useOpenRequestForm';

interface OrganizationsEmptyStateProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function OrganizationsEmptyState({
  isFiltered,
  onClearFilters,
}: OrganizationsEmptyStateProps): ReactElement {
  const { t } = useTranslation('organizations');
  const requestAction = { label: t('request.open'), onPress: useOpenRequestForm() };

  if (!isFiltered) {
    return (
      <EmptyState
        icon="apartment"
        title={t('list.empty.title')}
        message={t('list.empty.message')}
        action={requestAction}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('list.noResults.title')}
      message={t('list.noResults.message')}
      action={{ label: t('list.noResults.action'), onPress: onClearFilters }}
      secondaryAction={requestAction}
    />
  );
}
