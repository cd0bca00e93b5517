import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { applyFieldErrors } from '@/api/applyFieldErrors';
import type { OpportunitySummary, Submission } from '@/api/generated';
import { invalidateCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useNotificationPermission } from '@/hooks/data/useNotificationPermission';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useImageUpload, type ImageUpload } from '@/hooks/images/useImageUpload';

import type { SubmissionForm, ValidFormValues } from './formValues';
import { handleSubmissionChange, invalidateSubmissions } from './submissionQueries';
import {
  createSubmission,
  findSimilarOpportunities,
  overwriteSubmission,
  updateSubmission,
  type UploadedValues,
} from './submissionRequests';

/** Something that the user must confirm before the form is sent. */
export type SendWarning =
  { kind: 'duplicate'; opportunities: OpportunitySummary[] } | { kind: 'live' } | { kind: 'stale' };

interface SendRequest {
  values: ValidFormValues;
  confirmedKind?: SendWarning['kind'];
}

interface SendOptions {
  form: SubmissionForm;
  /** The submission being edited; absent for a new one. */
  original?: Submission;
  /** Runs before each attempt to create a submission. */
  onCreating: (values: ValidFormValues) => void;
  /** Runs when the server has accepted the form, even if the screen has closed meanwhile. */
  onSaved: () => Promise<void>;
  /** Runs after `onSaved`, if the screen is still open. */
  onFinished: (submission: Submission) => void;
}

interface SendSubmission {
  isSending: boolean;
  upload: ImageUpload;
  warning: SendWarning | null;
  send: () => void;
  confirmWarning: () => void;
  dismissWarning: () => void;
}

/** Runs before the upload, so that a user who backs out has spent no data on it. */
async function findWarning(
  values: ValidFormValues,
  original?: Submission,
): Promise<SendWarning | null> {
  if (original) return original.status === 'live' ? { kind: 'live' } : null;
  const opportunities = await findSimilarOpportunities(values);
  return opportunities.length > 0 ? { kind: 'duplicate', opportunities } : null;
}

async function saveValues(
  values: UploadedValues,
  original?: Submission,
  confirmedKind?: SendWarning['kind'],
): Promise<Submission | SendWarning> {
  if (!original) return createSubmission(values);
  if (confirmedKind === 'stale') return overwriteSubmission(original.id, values);
  return updateSubmission(original.id, values).catch((error: unknown) => {
    if (hasErrorCode(error, 'stale_version')) return { kind: 'stale' };
    throw error;
  });
}

export function useSendSubmission({
  form,
  original,
  onCreating,
  onSaved,
  onFinished,
}: SendOptions): SendSubmission {
  const runIfOnline = useOnlineGuard();
  const { requestPermission } = useNotificationPermission();
  const upload = useImageUpload('image');
  const [warning, setWarning] = useState<SendWarning | null>(null);
  const mutation = useMutation({
    mutationFn: async ({ values, confirmedKind }: SendRequest) => {
      if (!original) onCreating(values);
      const foundWarning = confirmedKind ? null : await findWarning(values, original);
      if (foundWarning) return foundWarning;
      return upload.sendWithImage(values.image, (imageId) =>
        saveValues({ ...values, imageId }, original, confirmedKind),
      );
    },
    onSuccess: async (result, { values }) => {
      if ('kind' in result) return;
      await onSaved();
      handleSubmissionChange(result);
      if (!values.acceptsPostingRules) return;
      void invalidateCurrentUser();
      // The rules are accepted with an account's first submission, whose decision is an alert.
      void requestPermission();
    },
  });

  function handleError(error: Error, onRetry: () => void): void {
    if (hasErrorCode(error, 'idempotency_key_reused'))
      form.setValue('idempotencyKey', randomUUID());
    if (hasErrorCode(error, 'illegal_transition')) void invalidateSubmissions();
    if (hasErrorCode(error, 'posting_suspended')) void invalidateCurrentUser();
    applyFieldErrors(error, form, {
      namespace: 'submit',
      fieldNames: { imageId: 'image' },
      onRetry,
    });
  }

  function sendForm(confirmedKind?: SendWarning['kind']): void {
    setWarning(null);
    runIfOnline(
      form.handleSubmit((values) =>
        mutation.mutate(
          { values, confirmedKind },
          {
            onSuccess: (result) => ('kind' in result ? setWarning(result) : onFinished(result)),
            onError: (error) => handleError(error, () => sendForm(confirmedKind)),
          },
        ),
      ),
    );
  }

  return {
    isSending: mutation.isPending,
    upload,
    warning,
    send: () => sendForm(),
    confirmWarning: () => sendForm(warning?.kind),
    dismissWarning: () => setWarning(null),
  };
}
