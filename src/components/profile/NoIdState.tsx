import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoIdState({ isStarted }: { isStarted: boolean }): ReactElement {
  const { t } = useTranslation('profile');
  const variant = isStarted ? 'unfinished' : 'none';

  return (
    <EmptyState
      icon="qr-code-2"
      title={t(`myId.${variant}.title`)}
      message={t(`myId.${variant}.message`)}
      action={{ label: t(`myId.${variant}.action`), onPress: () => router.navigate('/onboarding') }}
    />
  );
}
