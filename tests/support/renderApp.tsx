import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createAppProviders } from '@/createAppProviders';

import { flushEffects, prepareLaunch } from './prepareLaunch';
import { resetStores } from './resetStores';

/** Renders the whole app, with its router and layouts, at `url`. Timers are real. */
export async function renderApp({ url = '/', ...options } = {}) {
  const { services, server } = await prepareLaunch(options);
  const { getPathname, getSearchParams } = renderRouter('src/app', {
    initialUrl: url,
    wrapper: createAppProviders(services),
  });
  // renderRouter installs fake timers, under which a request would never complete.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await flushEffects();

  /** Closes and launches the app: memory is lost; storage, services and the server are kept. */
  async function restart(restartOptions = {}) {
    await cleanupAsync();
    await resetStores();
    return renderApp({ services, ...restartOptions });
  }

  return { services, server, getPathname, getSearchParams, restart };
}
