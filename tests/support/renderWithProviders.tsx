import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, renderHook } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui/ToastHost';
import { createAppProviders } from '@/createAppProviders';

import { flushEffects, prepareLaunch } from './prepareLaunch';

function createWrapper(services) {
  const AppProviders = createAppProviders(services);
  return function Wrapper({ children }) {
    return (
      <AppProviders>
        <GestureHandlerRootView>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          <ToastHost />
        </GestureHandlerRootView>
      </AppProviders>
    );
  };
}

/** Renders one component without the router. It takes the options of `renderApp`, except `url`. */
export async function renderWithProviders(element, options = {}) {
  const { services, server } = await prepareLaunch(options);
  const { rerender, unmount } = render(element, { wrapper: createWrapper(services) });
  await flushEffects();
  return { services, server, rerender, unmount };
}

export async function renderHookWithProviders(useHook, { initialProps, ...options } = {}) {
  const { services, server } = await prepareLaunch(options);
  const hook = renderHook(useHook, { initialProps, wrapper: createWrapper(services) });
  await flushEffects();
  return { ...hook, services, server };
}
