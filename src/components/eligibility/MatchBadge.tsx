import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function MatchBadge(): ReactElement {
  const { t } = useTranslation('eligibility');

  return (
    <View style={styles.row}>
      <Icon name="check-circle" size={16} color="success" />
      <Text variant="secondary" weight="semibold" color="success">
        {t('verdicts.match')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
