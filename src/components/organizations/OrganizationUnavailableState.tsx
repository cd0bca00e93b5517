import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function OrganizationUnavailableState({
  reason,
}: {
  reason: 'notFound' | 'notMember';
}): ReactElement {
  const { t } = useTranslation('organizations');

  return (
    <EmptyState
      icon="apartment"
      tone="neutral"
      title={t(`unavailable.${reason}.title`)}
      message={t(`unavailable.${reason}.message`)}
      action={{ label: t('unavailable.action'), onPress: () => router.dismissTo('/organizations') }}
    />
  );
}
