import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function AppliedLabel(): ReactElement {
  const { t } = useTranslation('saved');

  return (
    <View style={styles.row}>
      <Icon name="task-alt" size={16} color="success" />
      <Text variant="badge" color="success">
        {t('applied.label')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
