import { useServices } from '@/contexts/ServicesContext';
import { useLanguage } from '@/hooks/language/useLanguage';
import { useOpenLink } from '@/hooks/links/useOpenLink';

type PolicyPage = 'privacy' | 'posting-rules' | 'delete-account';

/** Returns a function that opens one of the server's policy pages in the app's language. */
export function useOpenPolicyPage(): (page: PolicyPage) => void {
  const { apiUrl } = useServices();
  const language = useLanguage();
  const openLink = useOpenLink();

  return (page) => void openLink(`${apiUrl}/${page}?lang=${language}`);
}
