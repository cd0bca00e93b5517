import type { OpportunitySummary } from '@/api/generated';
import type { Language } from '@/constants/languages';
import { i18n } from '@/locales';
import { formatDate } from '@/utils/dateFormat';
import { getCityName } from '@/utils/locations';

/** A message that is useful in a chat even to a reader who cannot open its link. */
export function formatShareText(
  { id, title, organization, city, mode, deadline }: OpportunitySummary,
  apiUrl: string,
  language: Language,
): string {
  const t = i18n.getFixedT(language, 'opportunity');
  return [
    title,
    organization?.name ?? t('communityPost'),
    t('share.city', { city: getCityName(city, language), mode: t(`modes.${mode}`) }),
    t('share.deadline', { date: formatDate(deadline, language) }),
    '',
    t('share.link'),
    `${apiUrl}/o/${id}`,
  ].join('\n');
}
