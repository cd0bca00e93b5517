import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useLanguage } from '@/hooks/language/useLanguage';
import { showToast } from '@/utils/toast';

export type PolicyPage = 'privacy' | 'posting-rules' | 'delete-account';

/** Returns a function that opens one of the server's policy pages in the app's language. */
export function useOpenPolicyPage(): (page: PolicyPage) => void {
  const { t } = useTranslation('auth');
  const { apiUrl, linkOpener } = useServices();
  const language = useLanguage();

  return (page) => {
    linkOpener
      .openUrl(`${apiUrl}/${page}?lang=${language}`)
      .catch(() => showToast({ tone: 'danger', message: t('linkFailed') }));
  };
}
