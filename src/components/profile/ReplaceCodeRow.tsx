import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card, ConfirmSheet, ListRow } from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useReplacePublicCode } from '@/hooks/profile/useReplacePublicCode';
import { useTheme } from '@/hooks/theme/useTheme';
import { requestPinToken } from '@/stores/pinPrompt';
import { isolateLeftToRight } from '@/utils/textDirection';
import { showToast } from '@/utils/toast';

export function ReplaceCodeRow(): ReactElement {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const runIfOnline = useOnlineGuard();
  const { mutate, isPending } = useReplacePublicCode();
  const [isConfirming, setIsConfirming] = useState(false);

  async function replaceCode(): Promise<void> {
    setIsConfirming(false);
    const pinToken = await requestPinToken('replaceCode');
    if (pinToken === null) return;
    mutate(pinToken, {
      onSuccess: ({ publicCode }) => {
        const message = t('replaceCode.done', { publicCode: isolateLeftToRight(publicCode) });
        showToast({ tone: 'success', message });
      },
    });
  }

  return (
    <Card padding="rows">
      <ListRow
        icon="autorenew"
        tone="danger"
        title={t('replaceCode.title')}
        subtitle={t('replaceCode.hint')}
        disabled={isPending}
        trailing={isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
        onPress={() => runIfOnline(() => setIsConfirming(true))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('replaceCode.question')}
        message={t('replaceCode.warning')}
        confirmLabel={t('replaceCode.confirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void replaceCode()}
      />
    </Card>
  );
}
