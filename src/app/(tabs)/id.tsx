import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { MyIdContent } from '@/components/profile/MyIdContent';
import { IconButton, ScrollScreen, TabHeader } from '@/components/ui';
import { invalidateCurrentUser } from '@/hooks/auth/useCurrentUser';
import { invalidateMyProfile } from '@/hooks/profile/useMyProfile';
import { invalidateSubmissions } from '@/hooks/submissions/submissionQueries';
import { useIsSignedIn } from '@/stores/session';

export default function MyIdScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const isSignedIn = useIsSignedIn();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshAccount(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([invalidateMyProfile(), invalidateCurrentUser(), invalidateSubmissions()]);
    setIsRefreshing(false);
  }

  const actions = (
    <>
      <IconButton
        icon="qr-code-scanner"
        label={t('scan.title')}
        onPress={() => router.navigate('/scan')}
      />
      <IconButton
        icon="settings"
        label={t('myId.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<TabHeader title={t('common:tabs.id')} actions={actions} />}
      isRefreshing={isRefreshing}
      onRefresh={isSignedIn ? () => void refreshAccount() : undefined}
    >
      {isSignedIn ? <MyIdContent /> : <SignedOutState reason="id" />}
    </ScrollScreen>
  );
}
