import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { archiveOpportunity } from '@/api/generated';
import { ConfirmSheet, FieldError, RadioRow } from '@/components/ui';
import { applyModerationChange } from '@/hooks/moderation/moderationQueries';
import { useSheetForm } from '@/hooks/moderation/useSheetForm';
import { showToast } from '@/utils/toast';

const ARCHIVE_REASONS = ['expired', 'fake'] as const;
const REASON_ICONS = { expired: 'event-busy', fake: 'gpp-bad' } as const;

interface ArchiveSheetProps {
  opportunityId: string;
  /** An archived opportunity can only be archived again as fake. */
  isArchived?: boolean;
  isOpen: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function ArchiveSheet({
  opportunityId,
  isArchived = false,
  isOpen,
  onClose,
  children,
}: ArchiveSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { form, submit, isPending } = useSheetForm({
    schema: z.object({ reason: z.enum(ARCHIVE_REASONS, t('archive.choose')) }),
    defaultValues: {},
    send: async ({ reason }) => {
      await applyModerationChange(
        archiveOpportunity({ path: { id: opportunityId }, body: { reason } }),
      );
      showToast({ tone: 'success', message: t(`archive.${reason}.done`) });
    },
    onClose,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={submit}
      title={t('archive.title')}
      message={t('archive.message')}
      confirmLabel={field.value ? t(`archive.${field.value}.confirm`) : t('archive.action')}
      isDestructive
      isLoading={isPending}
    >
      <View role="radiogroup">
        {ARCHIVE_REASONS.filter((reason) => !isArchived || reason === 'fake').map((reason) => (
          <RadioRow
            key={reason}
            icon={REASON_ICONS[reason]}
            title={t(`archive.${reason}.label`)}
            subtitle={t(`archive.${reason}.description`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      {children}
    </ConfirmSheet>
  );
}
