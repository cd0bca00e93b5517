import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterButton } from '@/components/feed/FilterButton';
import { FilterChips } from '@/components/feed/FilterChips';
import { LocationButton } from '@/components/feed/LocationButton';
import { searchRowStyles } from '@/components/feed/searchRowStyles';
import { useCategoryOptions } from '@/components/opportunities/useOpportunityOptions';
import { IconButton, SearchBox, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { MAX_QUERY_LENGTH } from '@/hooks/opportunities/useOpportunitySearch';
import type { FeedFilters } from '@/stores/filters';

interface SearchHeaderProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  filters: FeedFilters;
  onChangeFilters: (changes: Partial<FeedFilters>) => void;
}

export function SearchHeader({
  text,
  onChangeText,
  onSubmit,
  filters,
  onChangeFilters,
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation(['feed', 'search', 'common']);
  const goBack = useGoBack();
  const categoryOptions = useCategoryOptions('plural');

  return (
    <View>
      <View style={styles.titleRow}>
        <IconButton icon="arrow-back" label={t('common:actions.back')} onPress={() => goBack()} />
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {t('search:title')}
        </Text>
        <LocationButton
          location={filters.location}
          onChange={(location) => onChangeFilters({ location })}
        />
      </View>
      <View style={searchRowStyles.row}>
        <SearchBox
          placeholder={t('search')}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          style={searchRowStyles.searchBox}
        />
        <FilterButton filters={filters} onChange={onChangeFilters} />
      </View>
      <FilterChips
        options={[{ value: 'all', label: t('common:all') }, ...categoryOptions]}
        value={filters.category ?? 'all'}
        onChange={(value) => onChangeFilters({ category: value === 'all' ? null : value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: 6,
    paddingEnd: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 0 },
});
