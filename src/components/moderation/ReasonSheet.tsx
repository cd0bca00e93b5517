import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Chip, ConfirmSheet, FormTextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { createTextSchema } from '@/hooks/forms/createTextSchema';
import { MAX_REASON_LENGTH } from '@/hooks/moderation/reasonLimit';
import { useSheetForm } from '@/hooks/moderation/useSheetForm';

interface ReasonSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Says who reads the reason. The default names the history. */
  hint?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isRequired?: boolean;
  /** Pressing a label fills the field with its text. */
  suggestions?: { label: string; text: string }[];
  send: (reason: string) => Promise<void>;
  onSuccess?: () => void;
}

/** Confirms a moderator's action and asks why. */
export function ReasonSheet({
  hint,
  isRequired = false,
  suggestions = [],
  send,
  onSuccess,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { form, submit, isPending } = useSheetForm({
    schema: z.object({
      reason: createTextSchema(MAX_REASON_LENGTH, isRequired ? t('reason.required') : undefined),
    }),
    defaultValues: { reason: '' },
    send: (values) => send(values.reason),
    onSuccess,
    onClose: sheetProps.onClose,
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <ConfirmSheet {...sheetProps} onConfirm={submit} isLoading={isPending}>
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(({ label, text }) => (
            <Chip
              key={label}
              label={label}
              isSelected={reason === text}
              onPress={() => form.setValue('reason', text, { shouldValidate: true })}
            />
          ))}
        </View>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        hint={hint ?? t('reason.historyHint')}
        isOptional={!isRequired}
        characterLimit={MAX_REASON_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
