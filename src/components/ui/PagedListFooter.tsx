import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';

import { Button } from './Button';
import { Text } from './Text';

interface PagedListFooterProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

export function PagedListFooter({
  isLoading,
  hasFailed,
  onRetry,
}: PagedListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isLoading) {
    return (
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.footer} />
    );
  }
  if (!hasFailed) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('error.nextPage')}
      </Text>
      <Button
        variant="text"
        size="small"
        icon="refresh"
        label={t('actions.retry')}
        onPress={() => onRetry()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.xl },
});
