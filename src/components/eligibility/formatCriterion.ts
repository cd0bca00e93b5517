import type { EligibilityCriteria } from '@/api/generated';
import type { Language } from '@/constants/languages';
import { i18n } from '@/locales';
import type { CriterionField } from '@/offline/eligibility/evaluateEligibility';
import { ALL_BALOCHISTAN, getDistrictName } from '@/utils/locations';

/** Returns "Gwadar, Kech or Awaran"; an empty string for no districts. */
export function formatDistricts(slugs: string[], language: Language): string {
  const t = i18n.getFixedT(language, 'eligibility');
  if (slugs.includes(ALL_BALOCHISTAN)) return t('anyDistrict');
  const names = slugs.map((slug) => getDistrictName(slug, language));
  const last = names.pop() ?? '';
  return names.length > 0 ? t('alternatives', { others: names.join(t('separator')), last }) : last;
}

function formatAgeRange({ minAge, maxAge }: EligibilityCriteria, language: Language): string {
  const t = i18n.getFixedT(language, 'eligibility');
  if (minAge === null) return t('criteria.maxAge', { maxAge });
  if (maxAge === null) return t('criteria.minAge', { minAge });
  return minAge === maxAge
    ? t('criteria.exactAge', { minAge })
    : t('criteria.ageRange', { minAge, maxAge });
}

/** Describes the criterion that `criteria` sets on the profile's `field`. */
export function formatCriterion(
  field: CriterionField,
  criteria: EligibilityCriteria,
  language: Language,
): string {
  const t = i18n.getFixedT(language, 'eligibility');
  const { domicileDistricts, minEducationLevel, gender } = criteria;
  switch (field) {
    case 'domicileDistrict':
      return t('criteria.domicile', { districts: formatDistricts(domicileDistricts, language) });
    case 'dob':
      return formatAgeRange(criteria, language);
    case 'education':
      return minEducationLevel ? t(`criteria.education.${minEducationLevel}`) : '';
    case 'gender':
      return gender ? t(`criteria.gender.${gender}`) : '';
  }
}
