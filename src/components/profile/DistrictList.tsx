import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Checkbox, EmptyState, RadioRow, SearchBox } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { ALL_BALOCHISTAN, getDistrictName } from '@/utils/locations';

import { searchDistricts } from './searchDistricts';

const MAX_QUERY_LENGTH = 60;
const INITIAL_ROW_COUNT = 16;

interface DistrictListProps {
  selectedSlugs: readonly string[];
  isMultiple: boolean;
  onSelect: (slug: string) => void;
}

export function DistrictList({
  selectedSlugs,
  isMultiple,
  onSelect,
}: DistrictListProps): ReactElement {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const slugs = searchDistricts(query, language);

  function renderRow({ item: slug }: { item: string }): ReactElement {
    const name = slug === ALL_BALOCHISTAN ? t('districts.any') : getDistrictName(slug, language);
    const isSelected = selectedSlugs.includes(slug);
    return isMultiple ? (
      <Checkbox label={name} value={isSelected} onChange={() => onSelect(slug)} />
    ) : (
      <RadioRow title={name} isSelected={isSelected} onPress={() => onSelect(slug)} />
    );
  }

  return (
    <>
      <SearchBox
        placeholder={t('districts.search')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={isMultiple && !query.trim() ? [ALL_BALOCHISTAN, ...slugs] : slugs}
        keyExtractor={(slug: string) => slug}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="location-off"
            title={t('districts.noMatch')}
            message={t('districts.noMatchHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
