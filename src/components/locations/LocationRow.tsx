import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RadioRow, type IconName } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { findCity, getDistrictName, getLocationName, type Location } from '@/utils/locations';

import { listRegionCities } from './listLocations';

interface LocationRowProps {
  /** Null stands for "All cities". */
  location: Location | null;
  isSelected: boolean;
  isMultiple: boolean;
  onPress: () => void;
}

export function LocationRow({
  location,
  isSelected,
  isMultiple,
  onPress,
}: LocationRowProps): ReactElement {
  const { t } = useTranslation('locations');
  const language = useLanguage();

  function describeLocation(): { subtitle?: string; icon?: IconName } {
    if (location?.type === 'region') {
      const cityCount = listRegionCities(location.slug).length;
      return { icon: 'map', subtitle: t('cityCount', { count: cityCount }) };
    }
    const city = location && findCity(location.slug);
    if (!city) return { icon: 'public' };
    if (city.district === city.slug) return {};
    return { subtitle: t('district', { name: getDistrictName(city.district, language) }) };
  }

  const title = location ? getLocationName(location, language) : t('allCities');
  const rowProps = { ...describeLocation(), title, onPress };
  if (!isMultiple) return <RadioRow {...rowProps} isSelected={isSelected} />;
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      accessibilityLabel={title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-box' : 'check-box-outline-blank'}
          color={isSelected ? 'accent' : 'controlOutline'}
        />
      }
    />
  );
}
