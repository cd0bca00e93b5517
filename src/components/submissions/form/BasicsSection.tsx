import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryOptions } from '@/components/opportunities/useOpportunityOptions';
import { FormChipGroup, SectionCard } from '@/components/ui';
import { useHighlightedFields } from '@/hooks/submissions/useHighlightedFields';

import type { SectionProps } from './SectionProps';
import { SubmissionTextField } from './SubmissionTextField';

export function BasicsSection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation('submit');
  const categoryOptions = useCategoryOptions('singular');

  return (
    <SectionCard title={t('sections.basics')}>
      <FormChipGroup
        control={control}
        name="category"
        label={t('fields.category')}
        options={categoryOptions}
        isHighlighted={useHighlightedFields(control).includes('category')}
      />
      <SubmissionTextField control={control} name="title" hint={t('hints.title')} />
      <SubmissionTextField control={control} name="description" multiline />
    </SectionCard>
  );
}
