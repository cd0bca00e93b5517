import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { addOrganizationMember } from '@/api/generated';
import { MemberAdditionSchema } from '@/api/generated/schemas.gen';
import { Button, ConfirmSheet, FormTextField } from '@/components/ui';
import { createTextSchema } from '@/hooks/forms/createTextSchema';
import { applyModerationChange } from '@/hooks/moderation/moderationQueries';
import { MAX_REASON_LENGTH } from '@/hooks/moderation/reasonLimit';
import { useSheetForm } from '@/hooks/moderation/useSheetForm';

export function AddMemberButton({ organizationId }: { organizationId: string }): ReactElement {
  const { t } = useTranslation(['moderation', 'common', 'errors']);
  const [isOpen, setIsOpen] = useState(false);
  const { form, submit, isPending } = useSheetForm({
    schema: z.object({
      handle: createTextSchema(
        MemberAdditionSchema.properties.handle.maxLength,
        t('errors:fieldErrors.required'),
      ),
      reason: createTextSchema(MAX_REASON_LENGTH),
    }),
    defaultValues: { handle: '', reason: '' },
    send: (body) =>
      applyModerationChange(addOrganizationMember({ path: { id: organizationId }, body })),
    onClose: () => setIsOpen(false),
  });

  return (
    <>
      <Button
        variant="tonal"
        icon="person-add"
        label={t('organizations.members.add')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={submit}
        title={t('organizations.members.add')}
        confirmLabel={t('common:actions.add')}
        isLoading={isPending}
      >
        <FormTextField
          control={form.control}
          name="handle"
          label={t('organizations.members.handle')}
          hint={t('organizations.members.handleHint')}
          icon="alternate-email"
          autoCapitalize="none"
          autoCorrect={false}
          isLeftToRight
        />
        <FormTextField control={form.control} name="reason" label={t('reason.label')} isOptional />
      </ConfirmSheet>
    </>
  );
}
