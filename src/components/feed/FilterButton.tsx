import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, ButtonRow, IconButton, Sheet } from '@/components/ui';
import { DEFAULT_FILTERS, type FeedFilters } from '@/stores/filters';

import { FilterForm } from './FilterForm';

const SHEET_FIELDS = ['category', 'mode', 'sort'] as const;
/** In a shorter window the form scrolls, so its buttons move to a fixed footer. */
const MIN_FITTING_HEIGHT = 700;

interface FilterButtonProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
}

/** The sheet edits a draft, so that several choices cost one request. */
export function FilterButton({ filters, onChange }: FilterButtonProps): ReactElement {
  const { t } = useTranslation('feed');
  const { height, fontScale } = useWindowDimensions();
  const [draft, setDraft] = useState<FeedFilters | null>(null);
  const count = SHEET_FIELDS.filter((field) => filters[field] !== DEFAULT_FILTERS[field]).length;

  function applyFilters(nextFilters: FeedFilters): void {
    setDraft(null);
    onChange(nextFilters);
  }

  return (
    <>
      <IconButton
        icon="tune"
        variant="outlined"
        label={count > 0 ? t('filters.buttonWithCount', { count }) : t('filters.title')}
        count={count}
        countColor="primary"
        onPress={() => setDraft(filters)}
      />
      {draft && (
        <Sheet
          isOpen
          layout={height / fontScale < MIN_FITTING_HEIGHT ? 'full' : 'content'}
          onClose={() => setDraft(null)}
          title={t('filters.title')}
          footer={
            <ButtonRow stretch="last">
              <Button
                variant="secondary"
                label={t('filters.reset')}
                onPress={() => applyFilters({ ...DEFAULT_FILTERS, location: filters.location })}
              />
              <Button label={t('filters.apply')} onPress={() => applyFilters(draft)} />
            </ButtonRow>
          }
        >
          <FilterForm filters={draft} onChange={(changes) => setDraft({ ...draft, ...changes })} />
        </Sheet>
      )}
    </>
  );
}
