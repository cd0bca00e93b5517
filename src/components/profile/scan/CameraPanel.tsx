import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/components/ui';
import { brandColors, radius, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useCameraPermission } from '@/hooks/profile/useCameraPermission';

export function CameraPanel({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { QrScanner, linkOpener } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Card style={styles.denied}>
        <IconTile icon="no-photography" tone="warning" size={56} />
        <Text variant="section" role="heading" align="center">
          {t('scan.denied.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('scan.denied.message')}
        </Text>
        <Button
          variant="tonal"
          label={t('common:actions.openSettings')}
          onPress={() => void linkOpener.openSystemSettings()}
        />
      </Card>
    );
  }
  return (
    <>
      <View style={styles.camera}>
        {permission === 'granted' && isFocused && (
          <QrScanner onScan={onScan} style={StyleSheet.absoluteFill} />
        )}
        <View style={styles.viewfinder} />
      </View>
      <Text color="textSecondary" align="center">
        {t('scan.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  denied: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
  camera: {
    aspectRatio: 1.15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: brandColors.black,
  },
  viewfinder: {
    width: '62%',
    aspectRatio: 1,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: brandColors.white,
    pointerEvents: 'none',
  },
});
