import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { checkConnectivity, getIsOffline } from '@/offline/connectivity';
import { showToast } from '@/utils/toast';

interface OfflineStateProps {
  title?: string;
  message?: string;
  /** Called if Retry finds a connection. Active queries also refetch by themselves. */
  onRetry?: () => void;
}

/** Shown in place of content that is not on the phone while the app is offline. */
export function OfflineState({ title, message, onRetry }: OfflineStateProps): ReactElement {
  const { t } = useTranslation(['offline', 'common']);
  const [isChecking, setIsChecking] = useState(false);

  async function retryConnection(): Promise<void> {
    setIsChecking(true);
    await checkConnectivity();
    setIsChecking(false);
    if (getIsOffline()) showToast({ tone: 'warning', message: t('toast') });
    else onRetry?.();
  }

  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={title ?? t('noData.title')}
      message={message ?? t('noData.message')}
      action={{
        label: t('common:actions.retry'),
        icon: 'refresh',
        isLoading: isChecking,
        onPress: () => void retryConnection(),
      }}
    />
  );
}
