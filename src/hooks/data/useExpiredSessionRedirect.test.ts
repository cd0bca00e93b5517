import { act, screen } from '@testing-library/react-native';

import { endSession } from '@/stores/session';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { renderApp } from '@tests/support/renderApp';

test('returns to the Feed with an explanation when the session expires', async () => {
  const { getPathname } = await renderApp({
    url: '/no-such-screen',
    signedInAs: 'user-1',
    routes: createOpportunityRoutes(),
  });

  await act(() => endSession('expired'));

  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
  expect(getPathname()).toBe('/');
});
