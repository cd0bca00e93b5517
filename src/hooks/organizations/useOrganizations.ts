import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useIsOffline } from '@/hooks/data/useIsOffline';
import type { PagedList } from '@/hooks/data/usePagedQuery';
import { CACHED_LIST_STATE } from '@/hooks/opportunities/useOpportunityPages';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/opportunities/useOpportunitySearch';
import {
  filterOrganizations,
  type KnownOrganization,
  type OrganizationFilters,
} from '@/offline/knownOrganizations';

import { useKnownOrganizations } from './useKnownOrganizations';
import { useOrganizationPages } from './useOrganizationPages';

/** Asks the server, or filters the organizations on the phone while offline. */
export function useOrganizations(
  text: string,
  { type, verified }: Omit<OrganizationFilters, 'q'>,
): PagedList<KnownOrganization> {
  const isOffline = useIsOffline();
  const [q] = useDebounce(text.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const pages = useOrganizationPages({ q, type, verified });
  const { organizations, isLoading } = useKnownOrganizations();
  const cachedItems = useMemo(
    () => (isOffline ? filterOrganizations(organizations, { q, type, verified }) : []),
    [isOffline, organizations, q, type, verified],
  );

  if (!isOffline) return pages;
  if (organizations.length === 0) return isLoading ? { ...pages, status: 'loading' } : pages;
  return { ...pages, ...CACHED_LIST_STATE, items: cachedItems, status: 'ready' };
}
