import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationSheet } from '@/components/locations/LocationSheet';
import { Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { getLocationName, type Location } from '@/utils/locations';

interface LocationButtonProps {
  location: Location | null;
  onChange: (location: Location | null) => void;
}

export function LocationButton({ location, onChange }: LocationButtonProps): ReactElement {
  const { t } = useTranslation(['feed', 'locations']);
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = location ? getLocationName(location, language) : t('locations:allCities');

  return (
    <>
      <Touchable
        accessibilityLabel={t('location', { name })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="place" size={18} color="accent" />
        <Text variant="secondary" weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        <Icon name="expand-more" size={18} />
      </Touchable>
      <LocationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        hasRegions
        hasAllOption
        selectedLocations={location ? [location] : []}
        onChange={([selected]) => onChange(selected ?? null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
});
