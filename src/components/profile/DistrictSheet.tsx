import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { ALL_BALOCHISTAN } from '@/utils/locations';
import { toggleValue } from '@/utils/toggleValue';

import { DistrictList } from './DistrictList';

interface DistrictSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  selectedSlugs: readonly string[];
  onChange: (slugs: string[]) => void;
  /** Also offers "any district", whose slug is ALL_BALOCHISTAN and which excludes the others. */
  isMultiple?: boolean;
}

function toggleDistrict(selectedSlugs: readonly string[], slug: string): string[] {
  const compatibleSlugs = selectedSlugs.filter(
    (selectedSlug) => (selectedSlug === ALL_BALOCHISTAN) === (slug === ALL_BALOCHISTAN),
  );
  return toggleValue(compatibleSlugs, slug);
}

/** Closes after a choice, unless `isMultiple` is set. */
export function DistrictSheet({
  isOpen,
  onClose,
  title,
  selectedSlugs,
  onChange,
  isMultiple = false,
}: DistrictSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  function selectDistrict(slug: string): void {
    onChange(isMultiple ? toggleDistrict(selectedSlugs, slug) : [slug]);
    if (!isMultiple) closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      layout="list"
      title={title}
      footer={isMultiple && <Button label={t('actions.done')} onPress={closeSheet} />}
    >
      <DistrictList
        selectedSlugs={selectedSlugs}
        isMultiple={isMultiple}
        onSelect={selectDistrict}
      />
    </Sheet>
  );
}
