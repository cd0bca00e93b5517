import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/language/useLanguage';
import type { KnownOrganization } from '@/offline/knownOrganizations';
import { getCityName } from '@/utils/locations';

/** Returns the names of the type and city, or no names when the phone does not know them. */
export function useOrganizationCaption({ type, city }: KnownOrganization): string[] {
  const { t } = useTranslation('organizations');
  const language = useLanguage();
  return type && city ? [t(`types.${type}`), getCityName(city, language)] : [];
}
