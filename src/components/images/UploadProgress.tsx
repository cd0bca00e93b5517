import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ProgressBar, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface UploadProgressProps {
  percent: number;
  onCancel: () => void;
}

export function UploadProgress({ percent, onCancel }: UploadProgressProps): ReactElement {
  const { t } = useTranslation('images');
  const label = t('uploading', { percent });

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <ProgressBar percent={percent} label={label} />
      </View>
      <IconButton icon="close" label={t('cancelUpload')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { flex: 1, gap: spacing.xs },
});
