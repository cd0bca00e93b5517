import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { withdrawOpportunity, type Submission } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { showToast } from '@/utils/toast';

import { handleSubmissionChange, invalidateSubmissions } from './submissionQueries';

export function useWithdrawSubmission(): UseMutationResult<Submission, Error, string> {
  const { t } = useTranslation('submit');
  return useMutation({
    mutationFn: async (id: string) => (await withdrawOpportunity({ path: { id } })).data,
    onSuccess: (submission) => {
      handleSubmissionChange(submission);
      showToast({ tone: 'success', message: t('withdraw.done') });
    },
    onError: (error) => {
      void invalidateSubmissions();
      showErrorToast(error, { namespace: 'submit' });
    },
  });
}
