import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionField, SectionCard } from '@/components/ui';
import { usePostingOrganizations } from '@/hooks/submissions/usePostingOrganizations';

import type { SectionProps } from './SectionProps';

const NO_ORGANIZATION = 'none';

/** Hidden from a user without an organization, unless the form still names one that they left. */
export function OrganizationSection({ control }: SectionProps): ReactElement | null {
  const { t } = useTranslation('submit');
  const organizations = usePostingOrganizations();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'organizationId' });
  if (organizations.length === 0 && value === null) return null;

  return (
    <SectionCard title={t('sections.organization')}>
      <OptionField
        ref={ref}
        label={t('fields.organizationId')}
        options={[
          { value: NO_ORGANIZATION, label: t('communityPost') },
          ...organizations.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={value ?? NO_ORGANIZATION}
        error={fieldState.error?.message}
        onChange={(id) => onChange(id === NO_ORGANIZATION ? null : id)}
      />
    </SectionCard>
  );
}
