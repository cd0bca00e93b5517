import type { Language } from '@/constants/languages';
import locations from '@/constants/locations.json';
import { i18n } from '@/locales';

export const { cities: CITIES, districts: DISTRICTS, regions: REGIONS } = locations;

/** Values that an opportunity's `city` may hold besides a city slug. */
export const ALL_BALOCHISTAN = 'all-balochistan';
export const OUTSIDE_BALOCHISTAN = 'outside-balochistan';

type City = (typeof CITIES)[number];

/** Several regions share a slug with their main city, so a slug alone is ambiguous. */
export interface Location {
  type: 'city' | 'region';
  slug: string;
}

/** Returns `slug` itself for a location that is newer than this build of the app. */
function getName(entries: typeof REGIONS, slug: string, language: Language): string {
  const entry = entries.find((candidate) => candidate.slug === slug);
  return (language === 'ur' ? entry?.nameUrdu : entry?.name) ?? slug;
}

export function findCity(slug: string): City | undefined {
  return CITIES.find((city) => city.slug === slug);
}

export function getCityName(slug: string, language: Language): string {
  const t = i18n.getFixedT(language, 'locations');
  if (slug === ALL_BALOCHISTAN) return t('allBalochistan');
  if (slug === OUTSIDE_BALOCHISTAN) return t('outsideBalochistan');
  return getName(CITIES, slug, language);
}

export function getDistrictName(slug: string, language: Language): string {
  return getName(DISTRICTS, slug, language);
}

export function getRegionName(slug: string, language: Language): string {
  const t = i18n.getFixedT(language, 'locations');
  return t('region', { name: getName(REGIONS, slug, language) });
}

export function getLocationName({ type, slug }: Location, language: Language): string {
  return type === 'city' ? getCityName(slug, language) : getRegionName(slug, language);
}

export function isSameLocation(first: Location, second: Location): boolean {
  return first.type === second.type && first.slug === second.slug;
}

export function isKnownLocation({ type, slug }: Location): boolean {
  return (type === 'city' ? CITIES : REGIONS).some((entry) => entry.slug === slug);
}
