import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { applyFieldErrors } from '@/api/applyFieldErrors';
import type { AnnouncementInput } from '@/api/generated';
import {
  Button,
  ConfirmSheet,
  FormScreen,
  FormTextField,
  Notice,
  SectionCard,
  StackHeader,
  UnsavedChangesSheet,
} from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import {
  ANNOUNCEMENT_LIMITS,
  useAnnouncementForm,
} from '@/hooks/notifications/useAnnouncementForm';
import { useSendAnnouncement } from '@/hooks/notifications/useSendAnnouncement';
import { showToast } from '@/utils/toast';

import { NotificationSummary } from './NotificationSummary';

export function AnnouncementForm(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const form = useAnnouncementForm();
  const { isDirty } = useFormState({ control: form.control });
  const guard = useUnsavedChangesGuard(isDirty);
  const goBack = useGoBack();
  const runIfOnline = useOnlineGuard();
  const sending = useSendAnnouncement();
  const [announcement, setAnnouncement] = useState<AnnouncementInput>({ title: '', body: '' });
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(values: AnnouncementInput): void {
    Keyboard.dismiss();
    setAnnouncement(values);
    setIsConfirming(true);
  }

  function sendAnnouncement(): void {
    sending.mutate(announcement, {
      onSuccess: () => {
        showToast({ tone: 'success', message: t('announcement.sent') });
        guard.allowLeaving();
        goBack();
      },
      onError: (error) => applyFieldErrors(error, form, { namespace: 'notifications' }),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <FormScreen
      header={<StackHeader title={t('announcement.title')} backIcon="close" />}
      footer={
        <Button
          label={t('announcement.review')}
          onPress={() => void form.handleSubmit(openConfirmation)()}
        />
      }
    >
      <Notice icon="campaign" message={t('announcement.audience')} />
      <SectionCard title={t('announcement.section')}>
        <FormTextField
          control={form.control}
          name="title"
          label={t('announcement.titleLabel')}
          characterLimit={ANNOUNCEMENT_LIMITS.title.maxLength}
        />
        <FormTextField
          control={form.control}
          name="body"
          label={t('announcement.bodyLabel')}
          characterLimit={ANNOUNCEMENT_LIMITS.body.maxLength}
          multiline
        />
      </SectionCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => runIfOnline(sendAnnouncement)}
        title={t('announcement.confirmTitle')}
        confirmLabel={t('announcement.confirm')}
        isLoading={sending.isPending}
      >
        <NotificationSummary
          {...announcement}
          event="announcement"
          time={t('common:relativeTime.now')}
          isUnread
        />
      </ConfirmSheet>
      <UnsavedChangesSheet guard={guard} />
    </FormScreen>
  );
}
