import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, EmptyState, SearchableSheetList, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { getRegionName, isSameLocation, type Location } from '@/utils/locations';
import { searchLocations } from '@/utils/searchLocations';

import { listLocations, OPPORTUNITY_SCOPES } from './listLocations';
import { LocationRow } from './LocationRow';

export interface LocationListOptions {
  selectedLocations: readonly Location[];
  isMultiple?: boolean;
  /** Makes regions selectable; otherwise they are only headings. */
  hasRegions?: boolean;
  /** Adds "All cities", which stands for an empty selection. */
  hasAllOption?: boolean;
  /** Adds "All Balochistan" and "Outside Balochistan". */
  hasOpportunityScopes?: boolean;
}

interface LocationListProps extends LocationListOptions {
  /** `location` is null for "All cities". */
  onSelect: (location: Location | null) => void;
}

export function LocationList({
  selectedLocations,
  isMultiple = false,
  hasRegions = false,
  hasAllOption = false,
  hasOpportunityScopes = false,
  onSelect,
}: LocationListProps): ReactElement {
  const { t } = useTranslation('locations');
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const allLocations = [...(hasOpportunityScopes ? OPPORTUNITY_SCOPES : []), ...listLocations()];
  const selectableLocations = allLocations.filter(({ type }) => hasRegions || type === 'city');

  function renderRow(location: Location | null): ReactElement {
    const isSelected = location
      ? selectedLocations.some((selected) => isSameLocation(selected, location))
      : selectedLocations.length === 0;
    return (
      <LocationRow
        location={location}
        isSelected={isSelected}
        isMultiple={isMultiple}
        onPress={() => onSelect(location)}
      />
    );
  }

  function renderItem({ item, index }: { item: Location; index: number }): ReactElement {
    if (isSearching) return renderRow(item);
    if (item.type === 'city') {
      return <View style={hasRegions && styles.indented}>{renderRow(item)}</View>;
    }
    return (
      <View style={styles.region}>
        {(index > 0 || hasAllOption) && <Divider />}
        {hasRegions ? (
          renderRow(item)
        ) : (
          <Text variant="label" color="accent" role="heading" style={styles.heading}>
            {getRegionName(item.slug, language)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <SearchableSheetList
      placeholder={t('search')}
      query={query}
      onQueryChange={setQuery}
      data={isSearching ? searchLocations(selectableLocations, query) : allLocations}
      keyExtractor={({ type, slug }: Location) => `${type}:${slug}`}
      renderItem={renderItem}
      ListHeaderComponent={hasAllOption && !isSearching ? renderRow(null) : null}
      ListEmptyComponent={
        <EmptyState icon="location-off" title={t('noMatch.title')} message={t('noMatch.message')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  region: { gap: spacing.xs, paddingTop: spacing.xs },
  // Aligns a city's name with the name of its region, which follows an icon.
  indented: { paddingStart: 50 },
  heading: { paddingTop: spacing.sm },
});
