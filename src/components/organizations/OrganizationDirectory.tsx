import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { PagedList, SearchBox } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { MAX_QUERY_LENGTH } from '@/hooks/opportunities/useOpportunitySearch';
import { useOrganizations } from '@/hooks/organizations/useOrganizations';
import type { OrganizationFilters } from '@/offline/knownOrganizations';

import { OrganizationCard } from './OrganizationCard';
import { OrganizationFilterChips } from './OrganizationFilterChips';
import { OrganizationListSkeleton } from './OrganizationListSkeleton';
import { OrganizationsEmptyState } from './OrganizationsEmptyState';

export function OrganizationDirectory(): ReactElement {
  const { t } = useTranslation('organizations');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<OrganizationFilters>({});
  const list = useOrganizations(text, filters);

  function clearFilters(): void {
    setText('');
    setFilters({});
  }

  const emptyContent =
    list.status === 'ready' ? (
      <OrganizationsEmptyState
        isFiltered={Boolean(text.trim() || filters.type || filters.verified)}
        onClearFilters={clearFilters}
      />
    ) : (
      <QueryFallback
        status={list.status}
        error={list.error}
        onRetry={list.retry}
        skeleton={<OrganizationListSkeleton />}
      />
    );

  return (
    <>
      <SearchBox
        placeholder={t('list.search')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.search}
      />
      <OrganizationFilterChips filters={filters} onChange={setFilters} />
      <PagedList
        // A new key returns the list to its top.
        key={`${filters.type}:${filters.verified}`}
        data={list.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OrganizationCard organization={item} />}
        paging={list}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          list.status === 'ready' ? (
            <OfflineBanner updatedAt={list.updatedAt || undefined} style={styles.banner} />
          ) : null
        }
        ListEmptyComponent={emptyContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingTop: spacing.sm },
  banner: { marginBottom: spacing.md },
});
