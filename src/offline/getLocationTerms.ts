import locations from '@/constants/locations.json';

/** Every name by which people search for the city `slug`, in English and Urdu. */
export function getLocationTerms(slug: string): string[] {
  const city = locations.cities.find((candidate) => candidate.slug === slug);
  if (!city) return [];
  const district = locations.districts.find((candidate) => candidate.slug === city.district);
  const districtNames = district ? [district.name, district.nameUrdu] : [];
  return [city.name, city.nameUrdu, ...city.aliases, ...districtNames];
}
