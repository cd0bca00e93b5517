import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryOptions } from '@/components/opportunities/useOpportunityOptions';
import { Card, FormChipGroup, FormTagInput } from '@/components/ui';
import { CATEGORIES } from '@/constants/opportunities';

import { fieldStyles } from './fieldStyles';
import { PROFILE_LIMITS } from './sectionSchemas';
import type { SectionFieldsProps } from './useProfileForm';

const MAX_TAG_COUNT = PROFILE_LIMITS.interests.maxItems - CATEGORIES.length;

export function InterestFields({ control }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const categoryOptions = useCategoryOptions('plural');

  return (
    <Card style={fieldStyles.card}>
      <FormChipGroup
        control={control}
        name="interests"
        label={t('form.categories')}
        isMultiple
        options={categoryOptions}
      />
      <FormTagInput
        control={control}
        name="tags"
        label={t('form.tags')}
        placeholder={t('form.tagsPlaceholder')}
        isOptional
        maxTagCount={MAX_TAG_COUNT}
        maxTagLength={PROFILE_LIMITS.interests.items.maxLength}
      />
    </Card>
  );
}
