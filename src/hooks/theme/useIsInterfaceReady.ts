import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';

import { fontSources } from '@/constants/fonts';
import { useArePreferencesLoaded } from '@/stores/preferences';

/** True once fonts and preferences have loaded. A font that fails falls back to the system's. */
export function useIsInterfaceReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...MaterialIcons.font });
  const arePreferencesLoaded = useArePreferencesLoaded();
  return (areFontsLoaded || fontError !== null) && arePreferencesLoaded;
}
