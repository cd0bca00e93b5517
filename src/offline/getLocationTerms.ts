import { LANGUAGES } from '@/constants/languages';
import { findCity, getCityName, getDistrictName } from '@/utils/locations';

/** Every name by which people search for the city `slug`, in English and Urdu. */
export function getLocationTerms(slug: string): string[] {
  const names = LANGUAGES.map((language) => getCityName(slug, language));
  const city = findCity(slug);
  if (!city) return names;
  const districtNames = LANGUAGES.map((language) => getDistrictName(city.district, language));
  return [...names, ...city.aliases, ...districtNames];
}
