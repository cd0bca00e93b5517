import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createOrganizationRoutes } from '@dev/fakeServer/organizationRoutes';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useOpportunityCache } from '@/offline/opportunityCache';
import { buildOpportunity, buildOrganizationReference } from '@tests/factories/opportunity';
import { buildOrganization } from '@tests/factories/organization';
import { failRequests, goOffline } from '@tests/support/network';
import { renderApp } from '@tests/support/renderApp';

const reference = buildOrganizationReference({ name: 'Coast Trust' });
const trust = buildOrganization({ ...reference, openOpportunityCount: 1 });
const company = buildOrganization({
  name: 'Juniper Labs',
  type: 'company',
  city: 'turbat',
  verified: false,
  description: 'Builds software and trains interns.',
});
const opportunity = buildOpportunity({ title: 'Hostel warden', organization: reference });

function renderScreen(url = '/organizations') {
  return renderApp({
    url,
    routes: [
      ...createOpportunityRoutes([opportunity]),
      ...createOrganizationRoutes({ organizations: [trust, company] }),
    ],
  });
}

async function restartOffline(firstUrl: string, url: string) {
  const app = await renderScreen(firstUrl);
  await screen.findByText(/^Coast Trust/);
  await waitFor(() => expect(useOpportunityCache.getState().syncedAt).not.toBeNull());
  await goOffline();
  await app.restart({ url });
}

async function typeQuery(text: string) {
  fireEvent.changeText(
    await screen.findByRole('searchbox', { name: 'Search organizations' }),
    text,
  );
}

test('a card reads as one sentence', async () => {
  await renderScreen();

  expect(
    await screen.findByRole('button', {
      name: /^Coast Trust.*erified, NGO, Gwadar, 1 open opportunity$/,
    }),
  ).toBeOnTheScreen();
});

test('search text and both filters go into one request', async () => {
  const { server } = await renderScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'NGOs' }));
  fireEvent.press(screen.getByRole('button', { name: 'Verified' }));
  await typeQuery(' coast ');

  await waitFor(() =>
    expect(server.requests.map(({ query }) => query)).toContainEqual({
      q: 'coast',
      type: 'ngo',
      verified: 'true',
      limit: '50',
    }),
  );
});

test('Clear filters restores the list', async () => {
  await renderScreen();
  await typeQuery('hingol');

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Juniper Labs')).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
  const restoreRequests = failRequests((url) => url.pathname === '/organizations');
  await renderScreen();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  restoreRequests();
  fireEvent.press(retryButton);

  expect(await screen.findByText('Juniper Labs')).toBeOnTheScreen();
});

test('the detail lists the open opportunities', async () => {
  await renderScreen();

  fireEvent.press(await screen.findByRole('button', { name: /^Coast Trust/ }));

  expect(await screen.findByRole('button', { name: /^Hostel warden/ })).toBeOnTheScreen();
});

test('an unknown organization has its own state', async () => {
  await renderScreen(`/organizations/${buildOrganization().id}`);

  expect(await screen.findByText("This organization isn't available")).toBeOnTheScreen();
});

test('offline, search finds a stored organization by its district', async () => {
  await restartOffline('/organizations', '/organizations');
  await screen.findByText(/^Coast Trust/);

  await typeQuery('kech');

  await waitFor(() => expect(screen.queryByText(/^Coast Trust/)).toBeNull());
  expect(screen.getByText('Juniper Labs')).toBeOnTheScreen();
});

test('offline, an organization that was never opened comes from the stored list', async () => {
  await restartOffline('/organizations', `/organizations/${company.id}`);

  expect(await screen.findByText(company.description)).toBeOnTheScreen();
});

test('offline, an organization that was never listed comes from its opportunities', async () => {
  await restartOffline('/', `/organizations/${trust.id}`);

  expect(await screen.findByRole('heading', { name: 'Coast Trust' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Hostel warden/ })).toBeOnTheScreen();
});

test('offline, a tab that was never opened lists the organizations of opportunities', async () => {
  await restartOffline('/', '/organizations');

  expect(
    await screen.findByRole('button', { name: /^Coast Trust.*1 open opportunity$/ }),
  ).toBeOnTheScreen();
});
