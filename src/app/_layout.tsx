import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AuthHost } from '@/components/auth/AuthHost';
import { AppEffects } from '@/components/navigation/AppEffects';
import { InterfaceProvider } from '@/components/navigation/InterfaceProvider';
import { AppliedPromptSheet } from '@/components/saved/AppliedPromptSheet';
import { useLayoutDirectionSync } from '@/hooks/language/useLayoutDirectionSync';
import { useIsInterfaceReady } from '@/hooks/theme/useIsInterfaceReady';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

// A deep link opens on top of the tabs, so going back from it stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const isReady = useIsInterfaceReady();
  const isMotionReduced = useReducedMotion();
  useLayoutDirectionSync();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <InterfaceProvider>
      <AuthHost>
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        />
        <AppEffects />
        <AppliedPromptSheet />
      </AuthHost>
    </InterfaceProvider>
  );
}
