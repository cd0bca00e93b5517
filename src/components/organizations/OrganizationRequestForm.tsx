import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors } from '@/api/applyFieldErrors';
import type { OrganizationCreate } from '@/api/generated';
import { OrganizationTypeSchema } from '@/api/generated/schemas.gen';
import { FormCityField } from '@/components/locations/FormCityField';
import {
  Button,
  FormChipGroup,
  FormScreen,
  FormTextField,
  Notice,
  SectionCard,
  StackHeader,
  UnsavedChangesSheet,
} from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';
import {
  DESCRIPTION_LIMITS,
  NAME_LIMITS,
  requestFormSchema,
} from '@/hooks/organizations/organizationFormSchemas';
import { useRequestOrganization } from '@/hooks/organizations/useOrganizationMutations';
import { showToast } from '@/utils/toast';

interface OrganizationRequestFormProps {
  /** A declined request to start from. */
  original?: OrganizationCreate;
}

export function OrganizationRequestForm({ original }: OrganizationRequestFormProps): ReactElement {
  const { t } = useTranslation('organizations');
  const runIfOnline = useOnlineGuard();
  const { mutate, isPending } = useRequestOrganization();
  const { name = '', type, city = '', description = '' } = original ?? {};
  const form = useForm<OrganizationCreate>({
    defaultValues: { name, type, city, description },
    resolver: zodResolver(requestFormSchema),
  });
  const { control } = form;
  const guard = useUnsavedChangesGuard(useFormState({ control }).isDirty);

  function sendRequest(values: OrganizationCreate): void {
    mutate(values, {
      onSuccess: () => {
        guard.allowLeaving();
        router.dismissTo('/organizations/mine');
        showToast({ tone: 'success', message: t('request.done') });
      },
      onError: (error) =>
        applyFieldErrors(error, form, { namespace: 'organizations', onRetry: sendForm }),
    });
  }

  function sendForm(): void {
    runIfOnline(form.handleSubmit(sendRequest));
  }

  return (
    <FormScreen
      header={<StackHeader title={t('request.title')} />}
      footer={<Button label={t('request.send')} isLoading={isPending} onPress={sendForm} />}
    >
      <Notice message={t('request.notice')} />
      <SectionCard title={t('request.section')}>
        <FormTextField
          control={control}
          name="name"
          label={t('fields.name')}
          autoCapitalize="words"
          characterLimit={NAME_LIMITS.maxLength}
        />
        <FormChipGroup
          control={control}
          name="type"
          label={t('fields.type')}
          options={OrganizationTypeSchema.enum.map((value) => ({
            value,
            label: t(`types.${value}`),
          }))}
        />
        <FormCityField control={control} name="city" label={t('fields.city')} />
        <FormTextField
          control={control}
          name="description"
          label={t('fields.description')}
          hint={t('fields.descriptionHint')}
          multiline
          characterLimit={DESCRIPTION_LIMITS.maxLength}
        />
      </SectionCard>
      <UnsavedChangesSheet guard={guard} />
    </FormScreen>
  );
}
