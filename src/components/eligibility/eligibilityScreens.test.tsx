import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { MyProfile } from '@/api/generated';
import { useOpportunityCache } from '@/offline/opportunityCache';
import { buildCriteria } from '@tests/factories/criteria';
import { buildOpportunity } from '@tests/factories/opportunity';
import { buildProfile } from '@tests/factories/profile';
import { failRequests, goOffline } from '@tests/support/network';
import { renderApp } from '@tests/support/renderApp';

const criteria = buildCriteria({ domicileDistricts: ['gwadar', 'kech', 'awaran'] });
const opportunity = buildOpportunity({ title: 'Coastal grant', city: 'turbat', criteria });
const distantOpportunity = buildOpportunity({ title: 'Zhob grant', city: 'zhob' });
const detailUrl = `/o/${opportunity.id}`;

function renderScreen(url: string, profile: MyProfile | null | 'signedOut') {
  return renderApp({
    url,
    signedInAs: profile === 'signedOut' ? undefined : 'user-1',
    routes: [
      ...createAuthRoutes({ id: 'user-1' }),
      ...createOpportunityRoutes([opportunity, distantOpportunity]),
      ...createProfileRoutes({ profile: profile === 'signedOut' ? null : profile }),
    ],
  });
}

async function selectForYouChip() {
  fireEvent.press(await screen.findByRole('button', { name: 'For you' }));
}

test('an unmet criterion is shown and does not block Apply', async () => {
  await renderScreen(detailUrl, buildProfile({ domicileDistrict: 'zhob' }));

  expect(
    await screen.findByLabelText('Domicile: Gwadar, Kech or Awaran, not met'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Apply on/ })).toBeEnabled();
});

test('an unknown criterion opens the missing profile field', async () => {
  const app = await renderScreen(detailUrl, buildProfile());

  fireEvent.press(await screen.findByRole('button', { name: /Add your domicile district/ }));

  expect(app.getPathname()).toBe('/profile/edit/personal');
});

test('an unknown criterion asks a visitor to sign in', async () => {
  await renderScreen(detailUrl, 'signedOut');

  fireEvent.press(await screen.findByRole('button', { name: /Add your domicile district/ }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('criteria are compared after an offline restart', async () => {
  const app = await renderScreen('/', buildProfile({ domicileDistrict: 'kech' }));
  await screen.findByRole('button', { name: /^Coastal grant.*You match/ });
  await waitFor(() => expect(useOpportunityCache.getState().syncedAt).not.toBeNull());
  await goOffline();

  await app.restart({ url: detailUrl });

  expect(await screen.findByLabelText('Domicile: Gwadar, Kech or Awaran, met')).toBeOnTheScreen();
});

test('For you keeps to the city of the profile', async () => {
  await renderScreen('/', buildProfile({ city: 'turbat' }));
  await screen.findByText('Zhob grant');

  await selectForYouChip();

  expect(await screen.findByText('Coastal grant')).toBeOnTheScreen();
  expect(screen.queryByText('Zhob grant')).toBeNull();
});

test('For you puts no profile value in a request', async () => {
  const app = await renderScreen(
    '/',
    buildProfile({ domicileDistrict: 'kech', interests: ['job'] }),
  );

  await selectForYouChip();
  await screen.findByRole('button', { name: /^Coastal grant.*You match/ });

  const queries = app.server.requests.map(({ query }) => query);
  expect(JSON.stringify(queries)).not.toMatch(/kech|turbat|job/);
});

test.each([
  ['a visitor', 'signedOut' as const, 'See what fits you'],
  ['an account without a profile', null, 'Tell us about yourself'],
  ['a profile that nothing fits', buildProfile({ city: 'sibi' }), 'Nothing for you just yet'],
])('For you has a state for %s', async (_case, profile, title) => {
  await renderScreen('/', profile);

  await selectForYouChip();

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('For you recovers with Retry after the first sync fails', async () => {
  const restoreRequests = failRequests((url) => url.pathname === '/sync/manifest');
  await renderScreen('/', buildProfile({ interests: ['scholarship'] }));
  await selectForYouChip();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  restoreRequests();
  fireEvent.press(retryButton);

  expect(await screen.findByText('Nothing for you just yet')).toBeOnTheScreen();
});

test('For you shows the refresh indicator while a pull to refresh is syncing', async () => {
  const app = await renderScreen('/', buildProfile({ city: 'turbat' }));
  await selectForYouChip();
  await screen.findByText('Coastal grant');
  await waitFor(() => expect(useOpportunityCache.getState().syncedAt).not.toBeNull());
  app.server.addRoutes([defineRoute('GET', '/sync/manifest', () => new Promise(() => undefined))]);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true));
});
