import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GenderSchema } from '@/api/generated/schemas.gen';
import { FormCityField } from '@/components/locations/FormCityField';
import { Card, FormChipGroup, FormDateField } from '@/components/ui';
import { useToday } from '@/hooks/dates/useToday';
import { addDays } from '@/utils/dates';

import { DomicileField } from './DomicileField';
import { fieldStyles } from './fieldStyles';
import type { SectionFieldsProps } from './useProfileForm';

const MIN_DOB = '1900-01-01';
const TYPICAL_AGE_DAYS = 20 * 365;

export function PersonalFields({ control }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const today = useToday();

  return (
    <Card style={fieldStyles.card}>
      <FormDateField
        control={control}
        name="dob"
        label={t('fields.dob')}
        isOptional
        minimumDate={MIN_DOB}
        maximumDate={addDays(today, -1)}
        initialDate={addDays(today, -TYPICAL_AGE_DAYS)}
      />
      <FormChipGroup
        control={control}
        name="gender"
        label={t('fields.gender')}
        isOptional
        options={GenderSchema.enum.map((gender) => ({
          value: gender,
          label: t(`genders.${gender}`),
        }))}
      />
      <FormCityField control={control} name="city" label={t('fields.city')} />
      <DomicileField control={control} />
    </Card>
  );
}
