import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCategoryOptions } from '@/components/opportunities/useOpportunityOptions';
import { SearchBox, TabHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { FeedFilters } from '@/stores/filters';

import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { LocationButton } from './LocationButton';

interface FeedHeaderProps {
  filters: FeedFilters;
  onChange: (changes: Partial<FeedFilters>) => void;
}

export function FeedHeader({ filters, onChange }: FeedHeaderProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const categoryOptions = useCategoryOptions('plural');

  return (
    <View>
      <TabHeader
        title={t('common:appName')}
        hasLogo
        actions={
          <LocationButton
            location={filters.location}
            onChange={(location) => onChange({ location })}
          />
        }
      />
      <View style={styles.searchRow}>
        <SearchBox
          placeholder={t('search')}
          onPress={() => router.push('/search')}
          style={styles.searchBox}
        />
        <FilterButton filters={filters} onChange={onChange} />
      </View>
      <FilterChips
        options={[{ value: 'all', label: t('common:all') }, ...categoryOptions]}
        value={filters.category ?? 'all'}
        onChange={(value) => onChange({ category: value === 'all' ? null : value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  searchBox: { flex: 1 },
});
