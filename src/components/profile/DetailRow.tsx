import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import {
  DETAIL_ICONS,
  formatDetail,
  type DetailField,
  type ProfileDetails,
} from './profileDetails';

interface DetailRowProps {
  details: ProfileDetails;
  field: DetailField;
}

export function DetailRow({ details, field }: DetailRowProps): ReactElement {
  const { t } = useTranslation('profile');
  const value = formatDetail(details, field);

  return (
    <View accessible style={styles.row}>
      <IconTile icon={DETAIL_ICONS[field]} tone={value ? 'info' : 'neutral'} />
      <View style={styles.labels}>
        <Text variant="secondary" color="textSecondary">
          {t(`fields.${field}`)}
        </Text>
        <Text variant={value ? 'bodyStrong' : 'body'} color={value ? 'text' : 'textSecondary'}>
          {value ?? t('notAdded')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
