import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Category, EligibilityCriteria } from '@/api/generated';
import { CriteriaFields } from '@/components/eligibility/CriteriaFields';
import { FieldFrame, SectionCard, SwitchRow } from '@/components/ui';

import type { SectionProps } from './SectionProps';
import { SubmissionTextField } from './SubmissionTextField';

function buildDefaultCriteria(category: Category | null): EligibilityCriteria {
  return {
    domicileDistricts: [],
    minAge: null,
    maxAge: null,
    minEducationLevel: null,
    gender: null,
    hasOtherRequirements: category === 'job',
  };
}

export function EligibilitySection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation('submit');
  const category = useWatch({ control, name: 'category' });
  const { ref, value, onChange } = useController({ control, name: 'criteria' }).field;
  const errors = useFormState({ control, name: 'criteria' }).errors.criteria;

  return (
    <SectionCard title={t('sections.eligibility')}>
      <SubmissionTextField control={control} name="eligibility" multiline isOptional />
      <FieldFrame ref={ref}>
        <SwitchRow
          title={t('fields.criteria')}
          subtitle={t('hints.criteria')}
          value={value !== null}
          onChange={(isOn) => onChange(isOn ? buildDefaultCriteria(category) : null)}
        />
      </FieldFrame>
      {value && (
        <CriteriaFields
          value={value}
          errors={{ minAge: errors?.minAge?.message, maxAge: errors?.maxAge?.message }}
          onChange={onChange}
        />
      )}
    </SectionCard>
  );
}
