import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { spacing, type ColorName } from '@/constants/theme';
import type { Outcome } from '@/offline/eligibility/Outcome';

const STATUS_ICONS: Record<Outcome['status'], { name: IconName; color: ColorName }> = {
  met: { name: 'check', color: 'success' },
  notMet: { name: 'close', color: 'danger' },
  unknown: { name: 'help-outline', color: 'warning' },
};

interface CriterionRowProps {
  text: string;
  /** Absent for a criterion that is not compared with the profile. */
  status?: Outcome['status'];
  note?: string;
  onPress?: () => void;
}

export function CriterionRow({ text, status, note, onPress }: CriterionRowProps): ReactElement {
  const { t } = useTranslation('eligibility');
  const label = [text, status && t(`statuses.${status}`), note]
    .filter(Boolean)
    .join(t('separator'));
  const content = (
    <>
      <View style={styles.icon}>
        {status ? (
          <Icon {...STATUS_ICONS[status]} size={20} />
        ) : (
          <Icon name="info-outline" size={20} color="textSecondary" />
        )}
      </View>
      <View style={styles.labels}>
        <Text color="textSecondary">{text}</Text>
        {note ? (
          <Text
            variant="secondary"
            weight={onPress ? 'semibold' : 'regular'}
            color={onPress ? 'accent' : 'textSecondary'}
          >
            {note}
          </Text>
        ) : null}
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  icon: { paddingTop: 2 },
  labels: { flex: 1 },
  chevron: { alignSelf: 'center' },
});
