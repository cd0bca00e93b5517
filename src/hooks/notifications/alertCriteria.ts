import type { Category, NotificationPreferences } from '@/api/generated';
import { CATEGORIES, isCategory } from '@/constants/opportunities';
import type { OpportunityFilters } from '@/offline/filterOpportunities';
import { CITIES } from '@/utils/locations';

/** No city means every city. */
export interface AlertCriteria {
  categories: Category[];
  cities: string[];
}

export function getFilterCriteria({ category, city, region }: OpportunityFilters): AlertCriteria {
  const regionCities = CITIES.filter((entry) => entry.region === region).map(({ slug }) => slug);
  return {
    categories: category ? [category] : [...CATEGORIES],
    cities: city ? [city] : regionCities,
  };
}

/** Proposes every category to a user whose interests name none. */
export function getProfileCriteria(interests: readonly string[], city: string): AlertCriteria {
  const categories = interests.filter(isCategory);
  return { categories: categories.length > 0 ? categories : [...CATEGORIES], cities: [city] };
}

function mergeCities(preferences: NotificationPreferences, cities: string[]): string[] {
  // Without a category no alert exists yet, so the stored cities cover nothing.
  if (preferences.categories.length === 0) return cities;
  if (preferences.cities.length === 0 || cities.length === 0) return [];
  return [...new Set([...preferences.cities, ...cities])];
}

/** The result matches everything that `preferences` or `criteria` matched. */
export function addCriteria(
  preferences: NotificationPreferences,
  { categories, cities }: AlertCriteria,
): NotificationPreferences {
  return {
    ...preferences,
    categories: [...new Set([...preferences.categories, ...categories])],
    cities: mergeCities(preferences, cities),
  };
}

export function coversCriteria(
  preferences: NotificationPreferences,
  criteria: AlertCriteria,
): boolean {
  const merged = addCriteria(preferences, criteria);
  return (
    merged.categories.length === preferences.categories.length &&
    merged.cities.length === preferences.cities.length
  );
}
