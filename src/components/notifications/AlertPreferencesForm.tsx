import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category, NotificationPreferences } from '@/api/generated';
import { useCategoryOptions } from '@/components/opportunities/useOpportunityOptions';
import { Card, ChipGroup, SectionCard, SwitchRow, Text } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/data/useNotificationPermission';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useSaveAlertPreferences } from '@/hooks/notifications/useSaveAlertPreferences';
import { toggleValue } from '@/utils/toggleValue';

import { AlertCitiesCard } from './AlertCitiesCard';
import { PushPermissionBanner } from './PushPermissionBanner';

interface AlertPreferencesFormProps {
  savedPreferences: NotificationPreferences;
}

/** Saves each change at once. A failed change reverts. */
export function AlertPreferencesForm({
  savedPreferences,
}: AlertPreferencesFormProps): ReactElement {
  const { t } = useTranslation('notifications');
  const categoryOptions = useCategoryOptions('plural');
  const { requestPermission } = useNotificationPermission();
  const runIfOnline = useOnlineGuard();
  const saving = useSaveAlertPreferences();
  const preferences = saving.isPending ? saving.variables : savedPreferences;
  const hasCategories = preferences.categories.length > 0;

  function savePreferences(changes: Partial<NotificationPreferences>): void {
    runIfOnline(() => {
      saving.mutate({ ...preferences, ...changes });
      const isFirstCategory = !hasCategories && changes.categories !== undefined;
      if (isFirstCategory) void requestPermission();
    });
  }

  function toggleCategory(category: Category): void {
    savePreferences({ categories: toggleValue(preferences.categories, category) });
  }

  return (
    <>
      <PushPermissionBanner isPermissionNeeded={savedPreferences.categories.length > 0} />
      <SectionCard
        title={t('alerts.categories')}
        description={t(hasCategories ? 'alerts.categoriesHint' : 'alerts.noCategoriesHint')}
      >
        <ChipGroup
          isMultiple
          options={categoryOptions}
          selectedValues={preferences.categories}
          onToggle={toggleCategory}
        />
      </SectionCard>
      <AlertCitiesCard
        cities={preferences.cities}
        onChange={(cities) => savePreferences({ cities })}
      />
      <Card padding="rows">
        <SwitchRow
          icon="manage-accounts"
          title={t('alerts.accountUpdates')}
          subtitle={t('alerts.accountUpdatesHint')}
          value={preferences.accountUpdates}
          onChange={(accountUpdates) => savePreferences({ accountUpdates })}
        />
      </Card>
      <Text variant="secondary" color="textSecondary">
        {t('alerts.timing')}
      </Text>
    </>
  );
}
