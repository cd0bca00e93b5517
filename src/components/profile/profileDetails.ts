import type { EducationEntry, MyProfile, VisibilityOutput } from '@/api/generated';
import type { IconName } from '@/components/ui';
import { getActiveLanguage, i18n } from '@/locales';
import { formatDate } from '@/utils/dateFormat';
import { formatHandle } from '@/utils/handles';
import { getCityName, getDistrictName } from '@/utils/locations';
import { formatPhoneNumber } from '@/utils/phoneNumbers';
import { isolateLeftToRight, isolateText } from '@/utils/textDirection';

export type DetailField = keyof VisibilityOutput | 'handle' | 'domicileDistrict';

/** The values of an own or a public profile. */
export type ProfileDetails = Partial<Pick<MyProfile, DetailField>>;

export const DETAIL_ICONS: Record<DetailField, IconName> = {
  displayName: 'badge',
  handle: 'alternate-email',
  city: 'place',
  domicileDistrict: 'home',
  education: 'school',
  dob: 'cake',
  gender: 'person',
  interests: 'interests',
  phone: 'phone',
  socials: 'link',
};

export function formatEducationSummary(entry: EducationEntry): string {
  const { level, field, startYear, endYear } = entry;
  const years =
    endYear === null
      ? i18n.t('profile:education.since', { year: startYear })
      : isolateLeftToRight(`${startYear}–${endYear}`);
  const levelName = i18n.t(`profile:educationLevels.${level}`);
  const course = field ? `${levelName} · ${isolateText(field)}` : levelName;
  return `${course}\n${years}`;
}

function formatCount(field: 'education' | 'interests' | 'socials', count = 0): string | null {
  return count > 0 ? i18n.t(`profile:counts.${field}`, { count }) : null;
}

/** Returns one line for the value of `field`, or null when it is empty. */
export function formatDetail(details: ProfileDetails, field: DetailField): string | null {
  const language = getActiveLanguage();
  const { displayName, handle, city, domicileDistrict, dob, gender, phone } = details;
  switch (field) {
    case 'displayName':
      return displayName || null;
    case 'handle':
      return handle ? formatHandle(handle) : null;
    case 'city':
      return city ? getCityName(city, language) : null;
    case 'domicileDistrict':
      return domicileDistrict ? getDistrictName(domicileDistrict, language) : null;
    case 'dob':
      return dob ? formatDate(dob, language) : null;
    case 'gender':
      return gender ? i18n.t(`profile:genders.${gender}`) : null;
    case 'phone':
      return phone ? isolateLeftToRight(formatPhoneNumber(phone)) : null;
    default:
      return formatCount(field, details[field]?.length);
  }
}
