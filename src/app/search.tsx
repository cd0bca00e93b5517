import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { openOpportunity } from '@/components/opportunities/openOpportunity';
import { OpportunityListCard } from '@/components/opportunities/OpportunityListCard';
import { SearchEmptyState } from '@/components/search/SearchEmptyState';
import { SearchHeader } from '@/components/search/SearchHeader';
import { SearchIdleState } from '@/components/search/SearchIdleState';
import { SearchSummary } from '@/components/search/SearchSummary';
import { PagedList, Screen } from '@/components/ui';
import { useOpportunitySearch } from '@/hooks/opportunities/useOpportunitySearch';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import {
  DEFAULT_FILTERS,
  hasActiveFilters,
  toOpportunityFilters,
  useFiltersStore,
} from '@/stores/filters';

export default function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  // Starts from the feed's filters; changing them here leaves the feed as it was.
  const feedFilters = useFiltersStore();
  const [filters, setFilters] = useState(feedFilters);
  const search = useOpportunitySearch(text, toOpportunityFilters(filters));
  const { addQuery } = useRecentSearches();

  function submitSearch(): void {
    Keyboard.dismiss();
    if (!search.isIdle) addQuery(text.trim());
  }

  function openResult(id: string): void {
    submitSearch();
    openOpportunity(id);
  }

  return (
    <Screen
      header={
        <SearchHeader
          text={text}
          onChangeText={setText}
          onSubmit={submitSearch}
          filters={filters}
          onChangeFilters={(changes) => setFilters({ ...filters, ...changes })}
        />
      }
    >
      <PagedList
        // A new search starts at the top of a new list.
        key={JSON.stringify([search.isIdle ? '' : search.query, filters])}
        data={search.isIdle ? [] : search.items}
        paging={search.isIdle ? undefined : search}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <OpportunityListCard opportunity={item} onPress={() => openResult(item.id)} />
        )}
        ListHeaderComponent={
          !search.isIdle && search.status === 'ready' ? <SearchSummary search={search} /> : null
        }
        ListEmptyComponent={
          search.isIdle ? (
            <SearchIdleState text={text} onSelectQuery={setText} />
          ) : (
            <SearchEmptyState
              search={search}
              hasFilters={hasActiveFilters(filters)}
              onClearFilters={() => setFilters(DEFAULT_FILTERS)}
            />
          )
        }
      />
    </Screen>
  );
}
