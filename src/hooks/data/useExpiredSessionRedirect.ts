import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { onSessionEnd } from '@/stores/session';
import { showToast } from '@/utils/toast';

/** After a 401, returns to the Feed and says why. */
export function useExpiredSessionRedirect(): void {
  const { t } = useTranslation('errors');

  useEffect(
    () =>
      onSessionEnd(({ reason }) => {
        if (reason !== 'expired') return;
        showToast({ tone: 'warning', message: t('sessionExpired') });
        if (router.canDismiss()) router.dismissAll();
        router.replace('/');
      }),
    [t],
  );
}
