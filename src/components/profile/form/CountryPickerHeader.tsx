import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchBox, StackHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** What the phone input's country picker passes to `renderCountryFilter`. */
export interface CountryPickerHeaderProps {
  value: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

export function CountryPickerHeader({
  value,
  onChangeText,
  onClose,
}: CountryPickerHeaderProps): ReactElement {
  const { t } = useTranslation('profile');
  const { top } = useSafeAreaInsets();
  // The picker's modal applies the safe area on iOS only.
  const paddingTop = Platform.OS === 'android' ? top : 0;

  return (
    <View style={[styles.header, { paddingTop }]}>
      <StackHeader backIcon="close" title={t('form.countryTitle')} onBack={onClose} />
      <SearchBox
        placeholder={t('form.searchCountries')}
        value={value}
        onChangeText={onChangeText}
        style={styles.search}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1 },
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
