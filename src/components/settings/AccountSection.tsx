import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';

import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { data: user } = useCurrentUser();
  const runIfOnline = useOnlineGuard();

  return (
    <SettingsSection title={t('account.title')}>
      <Card padding="rows">
        {user?.hasPin && (
          <>
            <ListRow
              icon="lock"
              title={t('account.changePin')}
              onPress={() => runIfOnline(() => router.navigate('/settings/pin'))}
            />
            <Divider />
          </>
        )}
        <SignOutRow />
        <Divider />
        <ListRow
          icon="delete-forever"
          tone="danger"
          title={t('deleteAccount.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </Card>
    </SettingsSection>
  );
}
