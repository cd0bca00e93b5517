import {
  ALL_BALOCHISTAN,
  CITIES,
  OUTSIDE_BALOCHISTAN,
  REGIONS,
  type Location,
} from '@/utils/locations';

export const OPPORTUNITY_SCOPES: Location[] = [
  { type: 'city', slug: ALL_BALOCHISTAN },
  { type: 'city', slug: OUTSIDE_BALOCHISTAN },
];

export function listRegionCities(regionSlug: string): Location[] {
  return CITIES.filter(({ region }) => region === regionSlug).map(({ slug }) => ({
    type: 'city',
    slug,
  }));
}

/** Returns each region followed by its cities. */
export function listLocations(): Location[] {
  return REGIONS.flatMap(({ slug }) => [{ type: 'region', slug }, ...listRegionCities(slug)]);
}
