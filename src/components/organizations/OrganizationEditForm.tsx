import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { applyFieldErrors } from '@/api/applyFieldErrors';
import type { MyOrganization } from '@/api/generated';
import { ImageField } from '@/components/images/ImageField';
import { UploadProgress } from '@/components/images/UploadProgress';
import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  SectionCard,
  StackHeader,
  UnsavedChangesSheet,
} from '@/components/ui';
import { LOGO_OUTPUT } from '@/constants/images';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';
import { buildImageValue } from '@/hooks/images/imageValue';
import { useImageUpload } from '@/hooks/images/useImageUpload';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { DESCRIPTION_LIMITS, editFormSchema } from '@/hooks/organizations/organizationFormSchemas';
import { useUpdateOrganization } from '@/hooks/organizations/useOrganizationMutations';
import { showToast } from '@/utils/toast';

import { OrganizationHeading } from './OrganizationHeading';

type EditValues = z.infer<typeof editFormSchema>;

function getInitialValues({ description, logoImageId, logoUrl }: MyOrganization): EditValues {
  return { description, logo: buildImageValue(logoImageId, logoUrl) };
}

export function OrganizationEditForm({
  organization,
}: {
  organization: MyOrganization;
}): ReactElement {
  const { t } = useTranslation(['organizations', 'common']);
  const goBack = useGoBack();
  const runIfOnline = useOnlineGuard();
  const upload = useImageUpload('logo');
  const { mutate, isPending } = useUpdateOrganization(organization.id, upload);
  const form = useForm<EditValues>({
    defaultValues: getInitialValues(organization),
    resolver: zodResolver(editFormSchema),
  });
  const { control } = form;
  const {
    field: { ref: logoRef, value: logo, onChange: setLogo },
    fieldState: logoState,
  } = useController({ control, name: 'logo' });
  const { isDirty, defaultValues } = useFormState({ control });
  const guard = useUnsavedChangesGuard(isDirty);

  function saveChanges(values: EditValues): void {
    // A logo with an id is the one that the form started with.
    const isSameLogo = values.logo ? 'id' in values.logo : !defaultValues?.logo;
    const changes = {
      description:
        values.description === defaultValues?.description ? undefined : values.description,
      logo: isSameLogo ? undefined : values.logo,
    };
    mutate(changes, {
      onSuccess: () => {
        guard.allowLeaving();
        goBack();
        showToast({ tone: 'success', message: t('edit.done') });
      },
      onError: (error) =>
        applyFieldErrors(error, form, {
          namespace: 'organizations',
          fieldNames: { logoImageId: 'logo' },
          onRetry: saveForm,
        }),
    });
  }

  function saveForm(): void {
    runIfOnline(form.handleSubmit(saveChanges));
  }

  return (
    <FormScreen
      header={<StackHeader title={t('edit.title')} />}
      footer={
        <>
          <UploadProgress upload={upload} />
          <Button label={t('common:actions.save')} isLoading={isPending} onPress={saveForm} />
        </>
      }
    >
      <Card>
        <OrganizationHeading organization={organization} />
      </Card>
      <SectionCard title={t('edit.section')} description={t('edit.moderatorNote')}>
        <FormTextField
          control={control}
          name="description"
          label={t('fields.description')}
          hint={t('fields.descriptionHint')}
          multiline
          characterLimit={DESCRIPTION_LIMITS.maxLength}
        />
        <ImageField
          ref={logoRef}
          label={t('fields.logo')}
          isOptional
          output={LOGO_OUTPUT}
          value={logo}
          error={logoState.error?.message}
          onChange={setLogo}
        />
      </SectionCard>
      <UnsavedChangesSheet guard={guard} />
    </FormScreen>
  );
}
