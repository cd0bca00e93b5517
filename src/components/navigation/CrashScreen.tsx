import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '@/components/ui';

/** Replaces the app after a render error; its action mounts the app again. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <EmptyState
        icon="build"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => void retry() }}
      />
    </ScrollScreen>
  );
}
