import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyProfile } from '@/api/generated';
import { AlertProposal } from '@/components/notifications/AlertProposal';
import { Button, ScrollScreen } from '@/components/ui';
import { FINAL_STEP } from '@/hooks/profile/useMyProfile';

import { IdCard } from '../IdCard';
import { StepHeader } from './StepHeader';
import { StepHeading } from './StepHeading';

export function DoneStep({ profile }: { profile: MyProfile }): ReactElement {
  const { t } = useTranslation('onboarding');

  return (
    <ScrollScreen
      header={<StepHeader step={FINAL_STEP} />}
      footer={<Button label={t('done.action')} onPress={() => router.dismissTo('/id')} />}
    >
      <StepHeading title={t('done.title')} description={t('done.description')} />
      <IdCard profile={profile} />
      <AlertProposal interests={profile.interests} city={profile.city} />
    </ScrollScreen>
  );
}
