import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Notice, Sheet, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOpenPolicyPage } from '@/hooks/auth/useOpenPolicyPage';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { closeSignInPrompt, type SignInRequest } from '@/stores/signInPrompt';

import { SignInNotice } from './SignInNotice';
import { SIGN_IN_REASON_ICONS } from './signInReasonIcons';

const LINKED_PAGES = ['privacy', 'posting-rules'] as const;

export function SignInSheet({ reason, action }: SignInRequest): ReactElement {
  const { t } = useTranslation('auth');
  const isOffline = useIsOffline();
  const runIfOnline = useOnlineGuard();
  const openPolicyPage = useOpenPolicyPage();
  const { mutate: signIn, data: outcome, error, isPending } = useSignIn();
  const hasFailed = error !== null || outcome === 'cancelled';

  function startSignIn(): void {
    signIn(undefined, {
      onSuccess: (newOutcome) => {
        if (newOutcome !== 'signedIn') return;
        closeSignInPrompt();
        action?.();
      },
    });
  }

  return (
    <Sheet
      isOpen
      isDismissible={!isPending}
      onClose={closeSignInPrompt}
      title={t(`reasons.${reason}.title`)}
    >
      <View style={styles.reason}>
        <IconTile icon={SIGN_IN_REASON_ICONS[reason]} size={56} />
        <Text color="textSecondary">{t(`reasons.${reason}.message`)}</Text>
      </View>
      {isOffline && <Notice tone="warning" icon="cloud-off" message={t('sheet.offline')} />}
      {!isOffline && hasFailed && (
        <SignInNotice error={error} cancelledMessage={t('sheet.cancelled')} />
      )}
      <Button
        label={t(hasFailed ? 'sheet.retry' : 'signIn')}
        isLoading={isPending}
        onPress={() => runIfOnline(startSignIn)}
      />
      <View>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('sheet.hint')}
        </Text>
        <View style={styles.links}>
          {LINKED_PAGES.map((page) => (
            <Button
              key={page}
              role="link"
              variant="text"
              size="small"
              label={t(`pages.${page}`)}
              onPress={() => openPolicyPage(page)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
