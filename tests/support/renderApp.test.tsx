import { act, screen } from '@testing-library/react-native';

import { getIsOffline } from '@/offline/connectivity';
import { useSessionStore } from '@/stores/session';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';

import { goOffline } from './network';
import { renderApp } from './renderApp';

const routes = createOpportunityRoutes();

test('opens the app at the given URL', async () => {
  const { getPathname } = await renderApp({ url: '/saved', routes });

  await screen.findByLabelText(/Feed/);

  expect(getPathname()).toBe('/saved');
});

test('a restart discards memory and restores the stored session', async () => {
  const { restart } = await renderApp({ signedInAs: 'user-1', routes });
  act(() => useSessionStore.setState({ token: 'token-in-memory' }));

  await restart();

  expect(useSessionStore.getState().token).toBe('token-user-1');
});

test('an app that launches in airplane mode is offline', async () => {
  await goOffline();

  await renderApp({ routes });

  expect(getIsOffline()).toBe(true);
});
