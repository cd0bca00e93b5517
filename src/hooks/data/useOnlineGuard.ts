import { useTranslation } from 'react-i18next';

import { checkConnectivity, getIsOffline } from '@/offline/connectivity';
import { showToast } from '@/utils/toast';

/** Returns a function that runs `action` when online and otherwise shows the offline toast. */
export function useOnlineGuard(): (action: () => unknown) => void {
  const { t } = useTranslation('offline');

  return (action) => {
    if (!getIsOffline()) {
      action();
      return;
    }
    showToast({ tone: 'warning', message: t('toast') });
    void checkConnectivity();
  };
}
