import { LANGUAGES } from '@/constants/languages';

import { findCity, getDistrictName, getLocationName, type Location } from './locations';
import { normalizeSearchText } from './normalizeSearchText';

const SEPARATOR_PATTERN = /[\s.,'’-]/g;

/** Also drops separators, so that "D.M. Jamali" equals "dm jamali". */
function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(SEPARATOR_PATTERN, '');
}

function listAlternativeNames({ type, slug }: Location): string[] {
  const city = type === 'city' ? findCity(slug) : undefined;
  if (!city) return [];
  const districtNames = LANGUAGES.map((language) => getDistrictName(city.district, language));
  return [...city.aliases, ...districtNames];
}

/** A lower rank is a better match; -1 is no match. */
function getMatchRank(location: Location, query: string): number {
  const names = LANGUAGES.map((language) => normalizeName(getLocationName(location, language)));
  const alternativeNames = listAlternativeNames(location).map(normalizeName);
  return [
    names.includes(query),
    names.some((name) => name.startsWith(query)),
    alternativeNames.some((name) => name.startsWith(query)),
    [...names, ...alternativeNames].some((name) => name.includes(query)),
  ].indexOf(true);
}

/** Returns the `candidates` whose name, alias or district matches `text`, best match first. */
export function searchLocations(candidates: Location[], text: string): Location[] {
  const query = normalizeName(text);
  return candidates
    .map((location) => ({ location, rank: getMatchRank(location, query) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ location }) => location);
}
