import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('error.title')}
      message={message ?? t('error.message')}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
