import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { applyFieldErrors } from '@/api/applyFieldErrors';
import type { MyOrganization } from '@/api/generated';
import { ImageField } from '@/components/images/ImageField';
import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  SectionCard,
  StackHeader,
  UnsavedChangesSheet,
} from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { DESCRIPTION_LIMITS, editFormSchema } from '@/hooks/organizations/organizationFormSchemas';
import { useUpdateOrganization } from '@/hooks/organizations/useOrganizationMutations';
import { showToast } from '@/utils/toast';

import { OrganizationHeading } from './OrganizationHeading';

type EditValues = z.infer<typeof editFormSchema>;

function getInitialValues({ description, logoImageId, logoUrl }: MyOrganization): EditValues {
  return { description, logo: logoImageId && logoUrl ? { id: logoImageId, url: logoUrl } : null };
}

export function OrganizationEditForm({
  organization,
}: {
  organization: MyOrganization;
}): ReactElement {
  const { t } = useTranslation(['organizations', 'common']);
  const goBack = useGoBack();
  const runIfOnline = useOnlineGuard();
  const { mutate, isPending } = useUpdateOrganization(organization.id);
  const [isUploading, setIsUploading] = useState(false);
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
  const guard = useUnsavedChangesGuard(isDirty || isUploading);

  function saveChanges(values: EditValues): void {
    // An unchanged field is omitted, so that another member's edit of it survives.
    const update = {
      description:
        values.description === defaultValues?.description ? undefined : values.description,
      logoImageId:
        values.logo?.id === defaultValues?.logo?.id ? undefined : (values.logo?.id ?? null),
    };
    mutate(update, {
      onSuccess: () => {
        guard.allowLeaving();
        goBack();
        showToast({ tone: 'success', message: t('edit.done') });
      },
      onError: (error) =>
        applyFieldErrors(error, form, {
          namespace: 'organizations',
          fieldNames: { logoImageId: 'logo' },
        }),
    });
  }

  return (
    <FormScreen
      header={<StackHeader title={t('edit.title')} />}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={isPending}
          disabled={isUploading}
          onPress={() => runIfOnline(() => void form.handleSubmit(saveChanges)())}
        />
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
          aspectRatio={1}
          value={logo}
          error={logoState.error?.message}
          onChange={setLogo}
          onUploadingChange={setIsUploading}
        />
      </SectionCard>
      <UnsavedChangesSheet guard={guard} />
    </FormScreen>
  );
}
