import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, type FieldProps } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { getCityName } from '@/utils/locations';

import { LocationSheet } from './LocationSheet';

export interface CityFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (slug: string) => void;
  /** Adds "All Balochistan" and "Outside Balochistan". */
  hasOpportunityScopes?: boolean;
}

export function CityField({
  value,
  onChange,
  hasOpportunityScopes,
  ...fieldProps
}: CityFieldProps): ReactElement {
  const { t } = useTranslation('locations');
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        valueLabel={value && getCityName(value, language)}
        placeholder={t('title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <LocationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        hasOpportunityScopes={hasOpportunityScopes}
        selectedLocations={value ? [{ type: 'city', slug: value }] : []}
        onChange={([city]) => city && onChange(city.slug)}
      />
    </>
  );
}
