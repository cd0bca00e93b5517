import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ImageField } from '@/components/images/ImageField';
import { FormTagInput, SectionCard } from '@/components/ui';
import { POSTER_OUTPUT } from '@/constants/images';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/hooks/submissions/formLimits';

import type { SectionProps } from './SectionProps';
import { SubmissionTextField } from './SubmissionTextField';

export function ExtrasSection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation('submit');

  return (
    <SectionCard title={t('sections.extras')}>
      <SubmissionTextField control={control} name="benefits" multiline isOptional />
      <FormTagInput
        control={control}
        name="tags"
        label={t('fields.tags')}
        hint={t('hints.tags', { limit: MAX_TAG_COUNT })}
        maxTagCount={MAX_TAG_COUNT}
        maxTagLength={MAX_TAG_LENGTH}
        isOptional
      />
      <Controller
        control={control}
        name="image"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <ImageField
            ref={ref}
            label={t('fields.image')}
            output={POSTER_OUTPUT}
            value={value}
            error={fieldState.error?.message}
            isOptional
            onChange={onChange}
          />
        )}
      />
    </SectionCard>
  );
}
