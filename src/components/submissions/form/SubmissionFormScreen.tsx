import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Submission } from '@/api/generated';
import { UploadProgress } from '@/components/images/UploadProgress';
import { Button, ButtonRow, FormScreen, Notice } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import type { FormValues, ValidFormValues } from '@/hooks/submissions/formValues';
import { useSendSubmission } from '@/hooks/submissions/useSendSubmission';
import { useSubmissionForm } from '@/hooks/submissions/useSubmissionForm';
import { showToast } from '@/utils/toast';

import { ApplySection } from './ApplySection';
import { BasicsSection } from './BasicsSection';
import { EditNotice } from './EditNotice';
import { EligibilitySection } from './EligibilitySection';
import { ExtrasSection } from './ExtrasSection';
import { OrganizationSection } from './OrganizationSection';
import { PasteCard } from './PasteCard';
import { PostingRulesSection } from './PostingRulesSection';
import { PreviewSheet } from './PreviewSheet';
import { ScheduleSection } from './ScheduleSection';
import { SendWarningSheet } from './SendWarningSheet';
import { SubmitHeader } from './SubmitHeader';

interface SubmissionFormScreenProps {
  initialValues: FormValues;
  /** The submission being edited; absent for a new one. */
  original?: Submission;
  onChange: (values: FormValues) => void;
  onSaved: () => Promise<void>;
}

export function SubmissionFormScreen({
  initialValues,
  original,
  onChange,
  onSaved,
}: SubmissionFormScreenProps): ReactElement {
  const { t } = useTranslation('submit');
  const { haptics } = useServices();
  const goBack = useGoBack();
  const isOffline = useIsOffline();
  const { data: user } = useCurrentUser();
  const needsPostingRules = !original && !user?.hasAcceptedPostingRules;
  const [previewValues, setPreviewValues] = useState<ValidFormValues | null>(null);
  const form = useSubmissionForm({ initialValues, needsPostingRules, onChange });
  const { control } = form;

  function closeForm(): void {
    haptics.playSuccess();
    showToast({ tone: 'success', message: t('sent') });
    if (original) goBack();
    else router.dismissTo('/submissions');
  }

  const sender = useSendSubmission({
    form,
    original,
    // An unchanged copy has no draft yet, and its idempotency key must survive a restart.
    onCreating: onChange,
    onSaved,
    onFinished: closeForm,
  });

  const openPreview = form.handleSubmit(setPreviewValues, ({ acceptsPostingRules, ...errors }) => {
    // The rules have to be accepted for sending, but not for a preview.
    if (Object.keys(errors).length > 0) return;
    form.clearErrors('acceptsPostingRules');
    setPreviewValues(form.getValues() as ValidFormValues);
  });

  return (
    <FormScreen
      header={<SubmitHeader isEditing={original !== undefined} />}
      footer={
        <>
          <UploadProgress upload={sender.upload} />
          <ButtonRow stretch="last">
            <Button variant="secondary" label={t('preview')} onPress={() => void openPreview()} />
            <Button label={t('send')} isLoading={sender.isSending} onPress={sender.send} />
          </ButtonRow>
        </>
      }
    >
      {isOffline && <Notice tone="warning" icon="cloud-off" message={t('offlineNotice')} />}
      {original ? <EditNotice submission={original} /> : <PasteCard form={form} />}
      <BasicsSection control={control} />
      <ScheduleSection control={control} />
      <ApplySection control={control} />
      <EligibilitySection control={control} />
      <ExtrasSection control={control} />
      {(original?.isOwn ?? true) && <OrganizationSection control={control} />}
      {needsPostingRules && <PostingRulesSection control={control} />}
      {previewValues && (
        <PreviewSheet values={previewValues} onClose={() => setPreviewValues(null)} />
      )}
      {sender.warning && (
        <SendWarningSheet
          warning={sender.warning}
          onConfirm={sender.confirmWarning}
          onClose={sender.dismissWarning}
        />
      )}
    </FormScreen>
  );
}
