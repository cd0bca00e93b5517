import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCategoryOptions } from '@/components/opportunities/useOpportunityOptions';
import { Card, ChipGroup, TagInput } from '@/components/ui';
import { CATEGORIES, isCategory } from '@/constants/opportunities';
import { toggleValue } from '@/utils/toggleValue';

import { fieldStyles } from './fieldStyles';
import { PROFILE_LIMITS } from './sectionSchemas';
import type { SectionFieldsProps } from './useProfileForm';

const MAX_TAG_COUNT = PROFILE_LIMITS.interests.maxItems - CATEGORIES.length;

export function InterestFields({ control }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const {
    field: { ref, value: interests, onChange },
    fieldState,
  } = useController({ control, name: 'interests' });
  const categoryOptions = useCategoryOptions('plural');
  const categories = interests.filter(isCategory);

  return (
    <Card style={fieldStyles.card}>
      <ChipGroup
        label={t('form.categories')}
        isMultiple
        options={categoryOptions}
        selectedValues={categories}
        onToggle={(category) => onChange(toggleValue(interests, category))}
      />
      <TagInput
        ref={ref}
        label={t('form.tags')}
        placeholder={t('form.tagsPlaceholder')}
        error={fieldState.error?.message}
        isOptional
        value={interests.filter((interest) => !isCategory(interest))}
        onChange={(tags) => onChange([...new Set([...categories, ...tags])])}
        maxTagCount={MAX_TAG_COUNT}
        maxTagLength={PROFILE_LIMITS.interests.items.maxLength}
      />
    </Card>
  );
}
