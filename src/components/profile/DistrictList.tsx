import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, EmptyState, RadioRow, SearchableSheetList } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { ALL_BALOCHISTAN, getDistrictName } from '@/utils/locations';

import { searchDistricts } from './searchDistricts';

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
    <SearchableSheetList
      placeholder={t('districts.search')}
      query={query}
      onQueryChange={setQuery}
      data={isMultiple && !query.trim() ? [ALL_BALOCHISTAN, ...slugs] : slugs}
      keyExtractor={(slug: string) => slug}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState
          icon="location-off"
          title={t('districts.noMatch')}
          message={t('districts.noMatchHint')}
        />
      }
    />
  );
}
