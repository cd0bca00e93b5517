import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createReport } from '@/api/generated';
import { ReportCreateSchema, ReportReasonSchema } from '@/api/generated/schemas.gen';
import { ConfirmSheet, FormChipGroup, FormTextField } from '@/components/ui';
import { createTextSchema } from '@/hooks/forms/createTextSchema';
import { useSheetForm } from '@/hooks/moderation/useSheetForm';
import { showToast } from '@/utils/toast';

const REPORT_REASONS = ReportReasonSchema.enum;
const MAX_NOTE_LENGTH = ReportCreateSchema.properties.note.anyOf[0].maxLength;

interface ReportSheetProps {
  opportunityId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportSheet({ opportunityId, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const { form, submit, isPending } = useSheetForm({
    schema: z.object({
      reason: z.enum(REPORT_REASONS, t('reasonRequired')),
      note: createTextSchema(MAX_NOTE_LENGTH),
    }),
    defaultValues: { note: '' },
    namespace: 'reports',
    send: (body) => createReport({ path: { id: opportunityId }, body }),
    onSuccess: () => showToast({ tone: 'success', message: t('sent') }),
    onClose,
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={submit}
      title={t('title')}
      message={t('privacy')}
      confirmLabel={t('send')}
      isLoading={isPending}
    >
      <FormChipGroup
        control={form.control}
        name="reason"
        label={t('reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('note')}
        characterLimit={MAX_NOTE_LENGTH}
        isOptional
        multiline
      />
    </ConfirmSheet>
  );
}
