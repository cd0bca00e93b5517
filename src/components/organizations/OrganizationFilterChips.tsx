import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrganizationTypeSchema } from '@/api/generated/schemas.gen';
import { Chip, ChipRow } from '@/components/ui';
import type { OrganizationFilters } from '@/offline/knownOrganizations';

interface OrganizationFilterChipsProps {
  filters: OrganizationFilters;
  onChange: (filters: OrganizationFilters) => void;
}

/** Verified combines with one type. */
export function OrganizationFilterChips({
  filters,
  onChange,
}: OrganizationFilterChipsProps): ReactElement {
  const { t } = useTranslation(['organizations', 'common', 'opportunity']);
  const { type: selectedType, verified } = filters;

  return (
    <ChipRow>
      <Chip
        label={t('common:all')}
        isSelected={!selectedType && !verified}
        onPress={() => onChange({})}
      />
      <Chip
        label={t('opportunity:verified')}
        icon="verified"
        isSelected={Boolean(verified)}
        onPress={() => onChange({ ...filters, verified: verified ? undefined : true })}
      />
      {OrganizationTypeSchema.enum.map((type) => (
        <Chip
          key={type}
          label={t(`typesPlural.${type}`)}
          isSelected={type === selectedType}
          onPress={() => onChange({ ...filters, type: type === selectedType ? undefined : type })}
        />
      ))}
    </ChipRow>
  );
}
