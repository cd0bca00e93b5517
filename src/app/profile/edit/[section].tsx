import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileGate } from '@/components/profile/ProfileGate';
import { PROFILE_SECTIONS } from '@/components/profile/profileSections';
import { SectionEditor } from '@/components/profile/SectionEditor';

export default function EditSectionScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const params = useLocalSearchParams<{ section: string }>();
  const section = PROFILE_SECTIONS.find((name) => name === params.section);
  if (!section) return <Redirect href="/profile" />;

  return (
    <ProfileGate title={t(`sections.${section}.name`)} shape="form">
      {(profile) => <SectionEditor key={section} profile={profile} section={section} />}
    </ProfileGate>
  );
}
