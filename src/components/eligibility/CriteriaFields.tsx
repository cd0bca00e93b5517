import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EligibilityCriteria } from '@/api/generated';
import { EducationLevelSchema, GenderSchema } from '@/api/generated/schemas.gen';
import { DistrictSheet } from '@/components/profile/DistrictSheet';
import { OptionField, SelectField, SwitchRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';

import { AgeField } from './AgeField';
import { formatDistricts } from './formatCriterion';

interface CriteriaFieldsProps {
  value: EligibilityCriteria;
  onChange: (value: EligibilityCriteria) => void;
  errors?: { minAge?: string; maxAge?: string };
}

export function CriteriaFields({ value, onChange, errors }: CriteriaFieldsProps): ReactElement {
  const { t } = useTranslation('eligibility');
  const language = useLanguage();
  const [isDistrictSheetOpen, setIsDistrictSheetOpen] = useState(false);

  function updateCriteria(changes: Partial<EligibilityCriteria>): void {
    onChange({ ...value, ...changes });
  }

  return (
    <>
      <SelectField
        label={t('fields.domicile')}
        isOptional
        placeholder={t('fields.noRequirement')}
        valueLabel={formatDistricts(value.domicileDistricts, language)}
        onPress={() => setIsDistrictSheetOpen(true)}
        onClear={() => updateCriteria({ domicileDistricts: [] })}
      />
      <DistrictSheet
        isOpen={isDistrictSheetOpen}
        onClose={() => setIsDistrictSheetOpen(false)}
        title={t('fields.domicile')}
        isMultiple
        selectedSlugs={value.domicileDistricts}
        onChange={(domicileDistricts) => updateCriteria({ domicileDistricts })}
      />
      <View style={styles.ages}>
        <AgeField
          label={t('fields.minAge')}
          error={errors?.minAge}
          value={value.minAge}
          onChange={(minAge) => updateCriteria({ minAge })}
        />
        <AgeField
          label={t('fields.maxAge')}
          error={errors?.maxAge}
          value={value.maxAge}
          onChange={(maxAge) => updateCriteria({ maxAge })}
        />
      </View>
      <OptionField
        label={t('fields.education')}
        isOptional
        placeholder={t('fields.noRequirement')}
        options={EducationLevelSchema.enum.map((level) => ({
          value: level,
          label: t(`criteria.education.${level}`),
        }))}
        value={value.minEducationLevel}
        onChange={(minEducationLevel) => updateCriteria({ minEducationLevel })}
      />
      <OptionField
        label={t('fields.gender')}
        isOptional
        placeholder={t('fields.noRequirement')}
        options={GenderSchema.enum.map((gender) => ({
          value: gender,
          label: t(`criteria.gender.${gender}`),
        }))}
        value={value.gender}
        onChange={(gender) => updateCriteria({ gender })}
      />
      <SwitchRow
        title={t('fields.other')}
        subtitle={t('fields.otherHint')}
        value={value.hasOtherRequirements}
        onChange={(hasOtherRequirements) => updateCriteria({ hasOtherRequirements })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
