import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function AboutHeader(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <View style={styles.header}>
      <Logo size={72} />
      <View>
        <Text variant="screenTitle" role="heading" align="center">
          {t('common:appName')}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <Text color="textSecondary" align="center">
        {t('about.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
