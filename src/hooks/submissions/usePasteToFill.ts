import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { parseOpportunity, type ParsedOpportunity } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/utils/toast';

import { MAX_POST_LENGTH } from './formLimits';
import { buildEmptyValues, type SubmissionForm } from './formValues';

type ParsedFieldName = keyof ParsedOpportunity;

/** Fills only the fields that are blank now, highlights them, and returns their names. */
function fillBlankFields(form: SubmissionForm, parsed: ParsedOpportunity): ParsedFieldName[] {
  const names = (Object.keys(parsed) as ParsedFieldName[]).filter(
    (name) => parsed[name] !== null && !form.getValues(name)?.trim(),
  );
  for (const name of names) {
    form.setValue(name, parsed[name], { shouldValidate: true });
  }
  form.setValue('highlightedFields', [...form.getValues('highlightedFields'), ...names]);
  return names;
}

/** A field that is no longer highlighted was changed by the user, and is kept. */
function clearFilledFields(form: SubmissionForm, names: ParsedFieldName[]): void {
  const emptyValues = buildEmptyValues();
  const highlightedFields = form.getValues('highlightedFields');
  for (const name of names.filter((candidate) => highlightedFields.includes(candidate))) {
    form.setValue(name, emptyValues[name]);
    form.clearErrors(name);
  }
}

export function usePasteToFill(form: SubmissionForm): { paste: () => void; isParsing: boolean } {
  const { t } = useTranslation(['submit', 'common']);
  const { clipboard } = useServices();
  const mutation = useMutation({
    mutationFn: async (text: string) => (await parseOpportunity({ body: { text } })).data,
  });

  function applyParsedPost(parsed: ParsedOpportunity): void {
    const names = fillBlankFields(form, parsed);
    if (names.length === 0) return showToast({ message: t('paste.nothingNew') });
    showToast({
      tone: 'success',
      message: t('paste.filled', { count: names.length }),
      action: { label: t('common:actions.undo'), onPress: () => clearFilledFields(form, names) },
    });
  }

  function parseText(text: string): void {
    if (!text.trim()) return showToast({ tone: 'warning', message: t('paste.emptyClipboard') });
    if (Array.from(text).length > MAX_POST_LENGTH) {
      return showToast({
        tone: 'warning',
        message: t('paste.tooLong', { limit: MAX_POST_LENGTH }),
      });
    }
    mutation.mutate(text, {
      onSuccess: applyParsedPost,
      onError: (error) => showErrorToast(error, { onRetry: () => parseText(text) }),
    });
  }

  return {
    paste: () => void clipboard.getText().then(parseText, () => parseText('')),
    isParsing: mutation.isPending,
  };
}
