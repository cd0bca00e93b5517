import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors } from '@/api/applyFieldErrors';
import type { MyProfile } from '@/api/generated';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Button, FormScreen, StackHeader, Text, UnsavedChangesSheet } from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { useSaveProfile } from '@/hooks/profile/useSaveProfile';
import { showToast } from '@/utils/toast';

import { buildSectionInput, toFormValues, type ProfileFormValues } from './form/formValues';
import { SectionFields } from './form/SectionFields';
import { useProfileForm } from './form/useProfileForm';
import type { ProfileSection } from './profileSections';

interface SectionEditorProps {
  profile: MyProfile;
  section: ProfileSection;
}

export function SectionEditor({ profile, section }: SectionEditorProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const form = useProfileForm(section, toFormValues(profile));
  const { isDirty } = useFormState({ control: form.control });
  const guard = useUnsavedChangesGuard(isDirty);
  const goBack = useGoBack();
  const runIfOnline = useOnlineGuard();
  const { mutate, isPending } = useSaveProfile();

  function saveSection(values: ProfileFormValues): void {
    mutate(
      {
        buildInput: (storedInput) => buildSectionInput(values, section, storedInput),
        pinPurpose: section === 'visibility' ? 'visibility' : 'phone',
      },
      {
        onSuccess: (savedProfile) => {
          if (savedProfile === null) return;
          showToast({ tone: 'success', message: t('edit.saved') });
          guard.allowLeaving();
          goBack();
        },
        onError: (error) =>
          applyFieldErrors(error, form, { namespace: 'profile', onRetry: submitForm }),
      },
    );
  }

  function submitForm(): void {
    runIfOnline(form.handleSubmit(saveSection));
  }

  return (
    <FormScreen
      header={<StackHeader backIcon="close" title={t(`sections.${section}.name`)} />}
      footer={
        <Button label={t('common:actions.save')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <OfflineBanner />
      <Text color="textSecondary">{t(`sections.${section}.description`)}</Text>
      <SectionFields section={section} control={form.control} />
      <UnsavedChangesSheet guard={guard} />
    </FormScreen>
  );
}
