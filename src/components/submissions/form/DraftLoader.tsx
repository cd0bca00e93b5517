import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Submission } from '@/api/generated';
import { ConfirmSheet, EmptyState, Screen, ScrollScreen } from '@/components/ui';
import { useDraft } from '@/hooks/data/useDraft';
import { draftSchema, type FormValues } from '@/hooks/submissions/formValues';

import { SubmissionFormScreen } from './SubmissionFormScreen';
import { SubmitHeader } from './SubmitHeader';

interface DraftLoaderProps {
  draftName: string;
  /** Builds the values to use when there is no draft, or the user starts again. */
  buildValues: () => FormValues;
  original?: Submission;
}

/** Offers to continue a stored draft, then shows the form and stores each change. */
export function DraftLoader({ draftName, buildValues, original }: DraftLoaderProps): ReactElement {
  const { t } = useTranslation('submit');
  const { isLoaded, draft, saveDraft, clearDraft } = useDraft(draftName, draftSchema);
  const [freshValues] = useState(buildValues);
  const [isContinuing, setIsContinuing] = useState(false);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const header = <SubmitHeader isEditing={original !== undefined} />;

  if (!isLoaded) return <Screen header={header} />;
  if (draft && !isContinuing) {
    const title = draft.title.trim();
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="edit-note"
          title={t('draft.title')}
          message={title ? t('draft.titledMessage', { title }) : t('draft.message')}
          action={{ label: t('draft.continue'), onPress: () => setIsContinuing(true) }}
          secondaryAction={{
            label: t('draft.restart'),
            onPress: () => setIsConfirmingRestart(true),
          }}
        />
        <ConfirmSheet
          isOpen={isConfirmingRestart}
          isDestructive
          title={t('draft.discardTitle')}
          message={t('draft.discardMessage')}
          confirmLabel={t('draft.discard')}
          onConfirm={() => void clearDraft()}
          onClose={() => setIsConfirmingRestart(false)}
        />
      </ScrollScreen>
    );
  }
  return (
    <SubmissionFormScreen
      initialValues={draft ?? freshValues}
      original={original}
      onChange={saveDraft}
      onSaved={clearDraft}
    />
  );
}
