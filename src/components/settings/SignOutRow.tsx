import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, Notice } from '@/components/ui';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import { useQueuedChangeCount } from '@/hooks/saved/useQueuedChangeCount';

import { returnToFeed } from './returnToFeed';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const isOffline = useIsOffline();
  const queuedChangeCount = useQueuedChangeCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: signOut, isPending } = useSignOut(() => returnToFeed(t('signOut.done')));

  return (
    <>
      <ListRow
        icon="logout"
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={signOut}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isDestructive={queuedChangeCount > 0}
        isLoading={isPending}
      >
        {queuedChangeCount > 0 && (
          <Notice
            tone="danger"
            message={t('signOut.queuedChanges', { count: queuedChangeCount })}
          />
        )}
        {isOffline && <Notice tone="warning" icon="cloud-off" message={t('signOut.offline')} />}
      </ConfirmSheet>
    </>
  );
}
