import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { correctOrganization, type ModeratedOrganization } from '@/api/generated';
import { OrganizationCorrectionSchema, OrganizationTypeSchema } from '@/api/generated/schemas.gen';
import { ConfirmSheet, FormChipGroup, FormTextField, ListRow } from '@/components/ui';
import { createTextSchema } from '@/hooks/forms/createTextSchema';
import { applyModerationChange } from '@/hooks/moderation/moderationQueries';
import { MAX_REASON_LENGTH } from '@/hooks/moderation/reasonLimit';
import { useSheetForm } from '@/hooks/moderation/useSheetForm';

const ORGANIZATION_TYPES = OrganizationTypeSchema.enum;

export function CorrectionRow({
  organization,
}: {
  organization: ModeratedOrganization;
}): ReactElement {
  const { t } = useTranslation(['moderation', 'organizations', 'common', 'errors']);
  const [isOpen, setIsOpen] = useState(false);
  const currentValues = { name: organization.name, type: organization.type, reason: '' };
  const { form, submit, isPending } = useSheetForm({
    schema: z.object({
      name: createTextSchema(
        OrganizationCorrectionSchema.properties.name.maxLength,
        t('errors:fieldErrors.required'),
      ),
      type: z.enum(ORGANIZATION_TYPES),
      reason: createTextSchema(MAX_REASON_LENGTH),
    }),
    defaultValues: currentValues,
    send: (body) =>
      applyModerationChange(correctOrganization({ path: { id: organization.id }, body })),
    onClose: () => setIsOpen(false),
  });

  function openSheet(): void {
    form.reset(currentValues);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon="edit" title={t('organizations.correct.title')} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={submit}
        title={t('organizations.correct.title')}
        confirmLabel={t('common:actions.save')}
        isLoading={isPending}
      >
        <FormTextField control={form.control} name="name" label={t('organizations.correct.name')} />
        <FormChipGroup
          control={form.control}
          name="type"
          label={t('organizations.correct.type')}
          options={ORGANIZATION_TYPES.map((value) => ({
            value,
            label: t(`organizations:types.${value}`),
          }))}
        />
        <FormTextField control={form.control} name="reason" label={t('reason.label')} isOptional />
      </ConfirmSheet>
    </>
  );
}
