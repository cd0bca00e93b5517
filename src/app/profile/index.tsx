import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileGate } from '@/components/profile/ProfileGate';
import { ProfileOverview } from '@/components/profile/ProfileOverview';

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <ProfileGate title={t('edit.title')} shape="sections">
      {(profile) => <ProfileOverview profile={profile} />}
    </ProfileGate>
  );
}
