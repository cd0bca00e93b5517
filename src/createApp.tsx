import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { createAppProviders } from '@/createAppProviders';
import type { Services } from '@/services/Services';

const routeContext = require.context('./app');

/** Returns the root component, which runs the app on the given services. */
export function createApp(services: Services): ComponentType {
  const AppProviders = createAppProviders(services);
  return function App(): ReactElement {
    return (
      <AppProviders>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
