import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCategoryOptions,
  useModeOptions,
} from '@/components/opportunities/useOpportunityOptions';
import { ChipGroup, SegmentedControl } from '@/components/ui';
import { SORTS, type FeedFilters } from '@/stores/filters';

interface FilterFormProps {
  filters: FeedFilters;
  onChange: (changes: Partial<FeedFilters>) => void;
}

export function FilterForm({ filters, onChange }: FilterFormProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const allOption = { value: 'all', label: t('common:all') } as const;
  const categoryOptions = useCategoryOptions('plural');
  const modeOptions = useModeOptions();

  return (
    <>
      <SegmentedControl
        label={t('filters.sort')}
        options={SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
        value={filters.sort}
        onChange={(sort) => onChange({ sort })}
      />
      <ChipGroup
        label={t('filters.category')}
        options={[allOption, ...categoryOptions]}
        selectedValues={[filters.category ?? 'all']}
        onToggle={(value) => onChange({ category: value === 'all' ? null : value })}
      />
      <ChipGroup
        label={t('filters.mode')}
        options={[allOption, ...modeOptions]}
        selectedValues={[filters.mode ?? 'all']}
        onToggle={(value) => onChange({ mode: value === 'all' ? null : value })}
      />
    </>
  );
}
