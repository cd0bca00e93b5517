import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, SegmentedControl } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { spacing } from '@/constants/theme';
import { usePreferencesStore } from '@/stores/preferences';

import { SettingsSection } from './SettingsSection';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { themePreference, setThemePreference, language, setLanguage } = usePreferencesStore();
  const themeOptions = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`appearance.themes.${value}`),
  }));

  return (
    <SettingsSection title={t('appearance.title')}>
      <Card style={styles.card}>
        <SegmentedControl
          label={t('appearance.language')}
          hint={t('appearance.languageHint')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        <SegmentedControl
          label={t('appearance.theme')}
          options={themeOptions}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Card>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
