import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { PinLayout } from './PinLayout';

interface PinLockCountdownProps {
  remainingSeconds: number;
  /** A control below the countdown. */
  children: ReactNode;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function PinLockCountdown({
  remainingSeconds,
  children,
}: PinLockCountdownProps): ReactElement {
  const { t } = useTranslation('pin');

  return (
    <PinLayout icon="lock-clock" tone="danger" title={t('lock.title')} subtitle={t('lock.message')}>
      <Card style={styles.card}>
        <View
          accessible
          role="timer"
          aria-label={t('lock.minutesLeft', { count: Math.ceil(remainingSeconds / 60) })}
        >
          <Text variant="secondary" color="textSecondary" align="center">
            {t('lock.countdownLabel')}
          </Text>
          <Text variant="display" align="center" isLeftToRight style={styles.countdown}>
            {formatCountdown(remainingSeconds)}
          </Text>
        </View>
      </Card>
      {children}
    </PinLayout>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 220, marginTop: spacing.sm },
  countdown: { fontVariant: ['tabular-nums'] },
});
