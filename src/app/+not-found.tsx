import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen, StackHeader } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon="link-off"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
