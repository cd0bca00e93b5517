import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/utils/toast';

/** Returns a function that opens `url` outside the app and resolves to whether it opened. */
export function useOpenLink(): (url: string) => Promise<boolean> {
  const { t } = useTranslation('opportunity');
  const { linkOpener } = useServices();

  return async (url) => {
    try {
      await linkOpener.openUrl(url);
      return true;
    } catch {
      showToast({ tone: 'danger', message: t('links.noApp') });
      return false;
    }
  };
}
