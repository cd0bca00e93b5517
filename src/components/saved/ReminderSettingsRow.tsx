import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useReminderPermission } from '@/hooks/saved/useReminderPermission';
import { useReminderSettings } from '@/stores/reminderSettings';

/** The switch is on only when reminders can really appear. */
export function ReminderSettingsRow(): ReactElement {
  const { t } = useTranslation('saved');
  const isEnabled = useReminderSettings((state) => state.isEnabled);
  const { isMissing, obtainPermission } = useReminderPermission();

  function handleChange(value: boolean): void {
    useReminderSettings.setState({ isEnabled: value });
    if (value && isMissing) obtainPermission();
  }

  return (
    <SwitchRow
      icon="alarm"
      title={t('reminders.setting')}
      subtitle={t('reminders.settingHint')}
      value={isEnabled && !isMissing}
      onChange={handleChange}
    />
  );
}
