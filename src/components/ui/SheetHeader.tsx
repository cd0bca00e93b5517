import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
  title?: string;
  onClose?: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {title ? (
          <Text variant="title" role="heading">
            {title}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('actions.close')}
        disabled={!onClose}
        onPress={() => onClose?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: 6,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
