import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { flushPreferences, useArePreferencesLoaded } from '@/stores/preferences';

import { useLayoutDirection } from './useLanguage';

/** Reloads the app when the language needs the other direction, which is read once at load. */
export function useLayoutDirectionSync(): void {
  const { layoutDirection } = useServices();
  const arePreferencesLoaded = useArePreferencesLoaded();
  const isRightToLeft = useLayoutDirection() === 'rtl';

  useEffect(() => {
    if (!arePreferencesLoaded) {
      return;
    }
    layoutDirection.setRightToLeft(isRightToLeft);
    if (layoutDirection.isRightToLeft() !== isRightToLeft) {
      void flushPreferences().then(() => layoutDirection.reloadApp());
    }
  }, [arePreferencesLoaded, isRightToLeft, layoutDirection]);
}
