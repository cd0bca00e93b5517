import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '@/components/ui';

import type { SectionProps } from './SectionProps';
import { SubmissionTextField } from './SubmissionTextField';

export function ApplySection({ control }: SectionProps): ReactElement {
  const { t } = useTranslation('submit');
  const isGovernmentProgram = useWatch({ control, name: 'category' }) === 'government_program';

  return (
    <SectionCard
      title={t('sections.apply')}
      description={t(isGovernmentProgram ? 'hints.officialLink' : 'hints.linkOrContact')}
    >
      <SubmissionTextField
        control={control}
        name="applyUrl"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        isLeftToRight
      />
      <SubmissionTextField
        control={control}
        name="contact"
        hint={t('hints.contact')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmissionTextField control={control} name="howToApply" multiline isOptional />
    </SectionCard>
  );
}
