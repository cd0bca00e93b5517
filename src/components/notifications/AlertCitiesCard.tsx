import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationSheet } from '@/components/locations/LocationSheet';
import { Button, Chip, SectionCard } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { getCityName } from '@/utils/locations';
import { toggleValue } from '@/utils/toggleValue';

interface AlertCitiesCardProps {
  cities: string[];
  onChange: (cities: string[]) => void;
}

export function AlertCitiesCard({ cities, onChange }: AlertCitiesCardProps): ReactElement {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCities = cities.length > 0;

  return (
    <SectionCard
      title={t('alerts.cities')}
      description={t(hasCities ? 'alerts.citiesHint' : 'alerts.everyCityHint')}
    >
      {hasCities && (
        <View style={styles.chips}>
          {cities.map((city) => (
            <Chip
              key={city}
              label={getCityName(city, language)}
              accessibilityLabel={t('alerts.removeCity', { city: getCityName(city, language) })}
              trailingIcon="close"
              onPress={() => onChange(toggleValue(cities, city))}
            />
          ))}
        </View>
      )}
      <Button
        variant="tonal"
        icon="place"
        label={t('alerts.chooseCities')}
        onPress={() => setIsSheetOpen(true)}
      />
      <LocationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('alerts.chooseCities')}
        isMultiple
        hasAllOption
        hasOpportunityScopes
        selectedLocations={cities.map((slug) => ({ type: 'city', slug }))}
        onChange={(locations) => onChange(locations.map(({ slug }) => slug))}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
