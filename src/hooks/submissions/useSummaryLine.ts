import { useTranslation } from 'react-i18next';

import type { OpportunitySummary } from '@/api/generated';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatDate } from '@/utils/dateFormat';
import { getCityName } from '@/utils/locations';

/** Returns the city and the deadline as one line. */
export function useSummaryLine({
  city,
  deadline,
}: Pick<OpportunitySummary, 'city' | 'deadline'>): string {
  const { t } = useTranslation('submit');
  const language = useLanguage();
  return t('summaryLine', {
    city: getCityName(city, language),
    deadline: formatDate(deadline, language),
  });
}
