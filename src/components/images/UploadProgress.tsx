import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ProgressBar, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ImageUpload } from '@/hooks/images/useImageUpload';

export function UploadProgress({ upload }: { upload: ImageUpload }): ReactElement | null {
  const { t } = useTranslation('images');
  const { percent, cancel } = upload;
  if (percent === null) return null;
  const label = t('uploading', { percent });

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <ProgressBar percent={percent} label={label} />
      </View>
      <IconButton icon="close" label={t('cancelUpload')} onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { flex: 1, gap: spacing.xs },
});
