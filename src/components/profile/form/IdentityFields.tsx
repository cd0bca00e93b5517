import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, Icon } from '@/components/ui';
import { useHandleStatus } from '@/hooks/profile/useHandleStatus';
import { useMyProfile } from '@/hooks/profile/useMyProfile';

import { fieldStyles } from './fieldStyles';
import { createHandleSchema } from './sectionSchemas';
import type { SectionFieldsProps } from './useProfileForm';

export function IdentityFields({ control }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const savedHandle = useMyProfile().data?.handle;
  const handle = createHandleSchema().safeParse(useWatch({ control, name: 'handle' })).data;
  const status = useHandleStatus(handle && handle !== savedHandle ? handle : null);
  const hasError = Boolean(useFormState({ control }).errors.handle);

  return (
    <Card style={fieldStyles.card}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('fields.displayName')}
        hint={t('form.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="handle"
        label={t('fields.handle')}
        hint={t(`form.handleHints.${status}`)}
        error={status === 'taken' ? t('fieldErrors.handle_taken') : undefined}
        icon="alternate-email"
        isLeftToRight
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
        trailing={
          status === 'available' &&
          !hasError && <Icon name="check-circle" size={20} color="success" />
        }
      />
    </Card>
  );
}
