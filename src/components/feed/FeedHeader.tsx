import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '@/api/generated';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { useCategoryOptions } from '@/components/opportunities/useOpportunityOptions';
import { SearchBox, TabHeader, type Option } from '@/components/ui';
import { updateFilters, type FeedFilters } from '@/stores/filters';

import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { LocationButton } from './LocationButton';
import { searchRowStyles } from './searchRowStyles';

export type FeedChip = 'all' | 'forYou' | Category;

interface FeedHeaderProps {
  filters: FeedFilters;
  selectedChip: FeedChip;
  onSelectChip: (chip: FeedChip) => void;
}

export function FeedHeader({ filters, selectedChip, onSelectChip }: FeedHeaderProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const categoryOptions = useCategoryOptions('plural');
  const chips: Option<FeedChip>[] = [
    { value: 'all', label: t('common:all') },
    { value: 'forYou', label: t('forYou'), icon: 'auto-awesome' },
    ...categoryOptions,
  ];

  return (
    <View>
      <TabHeader
        title={t('common:appName')}
        hasLogo
        actions={
          <>
            <LocationButton
              location={filters.location}
              onChange={(location) => updateFilters({ location })}
            />
            <NotificationBell />
          </>
        }
      />
      <View style={searchRowStyles.row}>
        <SearchBox
          placeholder={t('search')}
          onPress={() => router.navigate('/search')}
          style={searchRowStyles.searchBox}
        />
        <FilterButton filters={filters} onChange={updateFilters} />
      </View>
      <FilterChips options={chips} value={selectedChip} onChange={onSelectChip} />
    </View>
  );
}
