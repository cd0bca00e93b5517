import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { isSameLocation, type Location } from '@/utils/locations';

import { LocationList, type LocationListOptions } from './LocationList';

interface LocationSheetProps extends LocationListOptions {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  onChange: (locations: Location[]) => void;
}

function toggleLocation(locations: readonly Location[], location: Location): Location[] {
  const otherLocations = locations.filter((other) => !isSameLocation(other, location));
  return otherLocations.length < locations.length ? otherLocations : [...locations, location];
}

/** Closes after a choice, unless `isMultiple` is set. */
export function LocationSheet({
  isOpen,
  onClose,
  title,
  onChange,
  ...listOptions
}: LocationSheetProps): ReactElement {
  const { t } = useTranslation(['locations', 'common']);
  const { selectedLocations, isMultiple, hasRegions } = listOptions;
  const selectedCount = selectedLocations.length;
  const doneLabel =
    selectedCount > 0 ? t('doneWithCount', { selectedCount }) : t('common:actions.done');

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  function selectLocation(location: Location | null): void {
    if (location === null) onChange([]);
    else onChange(isMultiple ? toggleLocation(selectedLocations, location) : [location]);
    if (!isMultiple) closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      layout="list"
      title={title ?? t(hasRegions ? 'titleWithRegions' : 'title')}
      footer={isMultiple && <Button label={doneLabel} onPress={closeSheet} />}
    >
      <LocationList {...listOptions} onSelect={selectLocation} />
    </Sheet>
  );
}
