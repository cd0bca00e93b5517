import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Notice } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useReminderPermission } from '@/hooks/saved/useReminderPermission';
import { useReminderSettings } from '@/stores/reminderSettings';

/** Offers reminders while notifications are not allowed. Closing it turns reminders off. */
export function ReminderNotice(): ReactElement | null {
  const { t } = useTranslation('saved');
  const isEnabled = useReminderSettings((state) => state.isEnabled);
  const { isMissing, obtainPermission } = useReminderPermission();

  if (!isEnabled || !isMissing) return null;
  return (
    <Notice
      icon="alarm"
      message={t('reminders.offer')}
      action={{ label: t('reminders.accept'), onPress: obtainPermission }}
      style={styles.notice}
      trailing={
        <IconButton
          icon="close"
          size={20}
          color="accent"
          label={t('reminders.decline')}
          onPress={() => useReminderSettings.setState({ isEnabled: false })}
          style={styles.closeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  closeButton: { marginTop: -spacing.sm, marginEnd: -spacing.sm },
});
