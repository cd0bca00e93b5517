import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCityField } from '@/components/locations/FormCityField';
import { useModeOptions } from '@/components/opportunities/useOpportunityOptions';
import { FormDateField, FormSegmentedControl, SectionCard } from '@/components/ui';
import { useHighlightedFields } from '@/hooks/submissions/useHighlightedFields';

import type { SectionProps } from './SectionProps';

export function ScheduleSection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation('submit');
  const highlightedFields = useHighlightedFields(control);
  const startDate = useWatch({ control, name: 'startDate' });
  const modeOptions = useModeOptions();

  return (
    <SectionCard title={t('sections.schedule')}>
      <FormSegmentedControl
        control={control}
        name="mode"
        label={t('fields.mode')}
        options={modeOptions}
        isHighlighted={highlightedFields.includes('mode')}
      />
      <FormCityField
        control={control}
        name="city"
        label={t('fields.city')}
        hasOpportunityScopes
        isHighlighted={highlightedFields.includes('city')}
      />
      <FormDateField
        control={control}
        name="deadline"
        label={t('fields.deadline')}
        hint={t('hints.deadline')}
        isHighlighted={highlightedFields.includes('deadline')}
      />
      <FormDateField
        control={control}
        name="startDate"
        label={t('fields.startDate')}
        isOptional
        isHighlighted={highlightedFields.includes('startDate')}
      />
      <FormDateField
        control={control}
        name="endDate"
        label={t('fields.endDate')}
        initialDate={startDate ?? undefined}
        isOptional
        isHighlighted={highlightedFields.includes('endDate')}
      />
    </SectionCard>
  );
}
