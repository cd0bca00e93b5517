import type { Language } from '@/constants/languages';
import { CITIES, DISTRICTS, findCity, getDistrictName } from '@/utils/locations';
import { searchLocations } from '@/utils/searchLocations';

/** Returns the slugs of the districts that match `text` by name or by one of their towns. */
export function searchDistricts(text: string, language: Language): string[] {
  if (!text.trim()) {
    return DISTRICTS.map(({ slug }) => slug).sort((first, second) =>
      getDistrictName(first, language).localeCompare(getDistrictName(second, language), language),
    );
  }
  const cities = searchLocations(
    CITIES.map(({ slug }) => ({ type: 'city', slug })),
    text,
  );
  return [...new Set(cities.flatMap(({ slug }) => findCity(slug)?.district ?? []))];
}
