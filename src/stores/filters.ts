import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { CATEGORIES, MODES } from '@/constants/opportunities';
import type { OpportunityFilters } from '@/offline/filterOpportunities';
import { isKnownLocation } from '@/utils/locations';

export const SORTS = ['newest', 'closing_soon'] as const;

// A stored value that this build does not know would make every feed request fail with 422.
const filtersSchema = z.object({
  category: z.enum(CATEGORIES).nullable().catch(null),
  location: z
    .object({ type: z.enum(['city', 'region']), slug: z.string() })
    .refine(isKnownLocation)
    .nullable()
    .catch(null),
  mode: z.enum(MODES).nullable().catch(null),
  sort: z.enum(SORTS).catch('newest'),
});

export type FeedFilters = z.infer<typeof filtersSchema>;

export const DEFAULT_FILTERS: FeedFilters = {
  category: null,
  location: null,
  mode: null,
  sort: 'newest',
};

/** True once reading the stored filters has finished, also when the read failed. */
export const useAreFiltersLoaded = create<boolean>(() => false);

export const useFiltersStore = create<FeedFilters>()(
  persist(() => DEFAULT_FILTERS, {
    name: 'filters',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedFilters) => filtersSchema.catch(DEFAULT_FILTERS).parse(storedFilters),
    skipHydration: true,
    onRehydrateStorage: () => () => useAreFiltersLoaded.setState(true),
  }),
);

export function loadFilters(): void {
  if (!useAreFiltersLoaded.getState()) void useFiltersStore.persist.rehydrate();
}

export function updateFilters(changes: Partial<FeedFilters>): void {
  // If the disk is full, the filters last until the app closes.
  void Promise.allSettled([useFiltersStore.setState(changes)]);
}

/** Whether `filters` exclude any opportunity; the sort order does not. */
export function hasActiveFilters({ category, location, mode }: FeedFilters): boolean {
  return category !== null || location !== null || mode !== null;
}

export function toOpportunityFilters({ location, ...filters }: FeedFilters): OpportunityFilters {
  return location ? { ...filters, [location.type]: location.slug } : filters;
}
