import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/settings/AccountSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { NotificationSection } from '@/components/settings/NotificationSection';
import { SignInCard } from '@/components/settings/SignInCard';
import { Card, ListRow, ScrollScreen, StackHeader } from '@/components/ui';
import { useIsSignedIn } from '@/stores/session';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const isSignedIn = useIsSignedIn();

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      {isSignedIn ? <NotificationSection /> : <SignInCard />}
      <AppearanceSection />
      {isSignedIn && <AccountSection />}
      <Card padding="rows">
        <ListRow
          icon="info"
          title={t('about.title')}
          subtitle={t('about.hint')}
          onPress={() => router.navigate('/settings/about')}
        />
      </Card>
    </ScrollScreen>
  );
}
