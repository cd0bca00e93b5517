import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { getDistrictName } from '@/utils/locations';

import { DistrictSheet } from '../DistrictSheet';
import type { SectionFieldsProps } from './useProfileForm';

export function DomicileField({ control }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'domicileDistrict' });

  return (
    <>
      <SelectField
        ref={ref}
        label={t('fields.domicileDistrict')}
        hint={t('form.domicileHint')}
        error={fieldState.error?.message}
        isOptional
        valueLabel={value && getDistrictName(value, language)}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <DistrictSheet
        isOpen={isOpen}
        title={t('fields.domicileDistrict')}
        selectedSlugs={value ? [value] : []}
        onChange={([slug]) => onChange(slug ?? null)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
