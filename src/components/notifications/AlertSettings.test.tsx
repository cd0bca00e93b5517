import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createNotificationRoutes } from '@dev/fakeServer/notificationRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { failRequests, getFakeServer, goOffline } from '@tests/support/network';
import { createTestServices } from '@tests/support/prepareLaunch';
import { renderApp } from '@tests/support/renderApp';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { AlertMeButton } from './AlertMeButton';
import { AlertProposal } from './AlertProposal';

function renderSettings({
  permission = 'undetermined',
  preferences,
  url = '/settings/alerts',
} = {}) {
  const services = createTestServices();
  services.localNotifications.permission = permission;
  const routes = [
    ...createAuthRoutes({ id: 'user-1' }),
    ...createOpportunityRoutes([]),
    ...createNotificationRoutes({ preferences }),
  ];
  return renderApp({ url, signedInAs: 'user-1', routes, services });
}

function getLastBody(expectedPath = '/me/notification-preferences') {
  const { requests } = getFakeServer();
  return requests.findLast(({ method, pathname }) => method === 'PUT' && pathname === expectedPath)
    ?.body;
}

function findCategory(name) {
  return screen.findByRole('checkbox', { name });
}

test('opening the screen does not ask for permission', async () => {
  const { services } = await renderSettings();

  await findCategory('Jobs');

  expect(services.localNotifications.permission).toBe('undetermined');
});

test('the first category asks for permission and registers the device', async () => {
  await renderSettings();

  fireEvent.press(await findCategory('Jobs'));

  await waitFor(() =>
    expect(getLastBody('/me/device-token')).toEqual({ deviceToken: 'fake-installation-id' }),
  );
});

test('consecutive changes are all saved', async () => {
  await renderSettings();

  fireEvent.press(await findCategory('Jobs'));
  await screen.findByRole('checkbox', { name: 'Jobs', checked: true });
  fireEvent.press(screen.getByRole('switch', { name: 'Account updates' }));

  await waitFor(() =>
    expect(getLastBody()).toEqual({ categories: ['job'], cities: [], accountUpdates: false }),
  );
});

test('a city can be removed', async () => {
  await renderSettings({ preferences: { cities: ['quetta', 'zhob'] } });

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Quetta' }));

  await waitFor(() => expect(getLastBody()?.cities).toEqual(['zhob']));
});

test('a change that fails is reverted', async () => {
  await renderSettings();
  const category = await findCategory('Jobs');
  failRequests((_, { method }) => method === 'put');

  fireEvent.press(category);
  await screen.findByText(/^Couldn't reach/);

  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Jobs' })).not.toBeChecked());
});

test('a change is refused offline', async () => {
  await renderSettings();
  const category = await findCategory('Jobs');
  await goOffline();

  fireEvent.press(category);

  expect(await screen.findByText(/^You.re offline/)).toBeOnTheScreen();
});

test.each(['/settings', '/settings/alerts'])(
  'the denied banner of %s opens the system settings',
  async (url) => {
    const { services } = await renderSettings({ permission: 'denied', url });

    fireEvent.press(await screen.findByRole('button', { name: /^Open settings$/i }));

    expect(services.linkOpener.systemSettingsOpenCount).toBe(1);
  },
);

test('Alert me adds the filter to the existing alerts', async () => {
  const routes = createNotificationRoutes({
    preferences: { categories: ['job'], cities: ['quetta'] },
  });
  const button = <AlertMeButton filters={{ category: 'scholarship', city: 'zhob' }} />;
  await renderWithProviders(button, { signedInAs: 'user-1', routes });

  fireEvent.press(await screen.findByRole('button', { name: 'Alert me' }));
  await screen.findByRole('button', { name: 'Alert is on' });

  expect(getLastBody()).toMatchObject({
    categories: ['job', 'scholarship'],
    cities: ['quetta', 'zhob'],
  });
});

test('accepting the proposal saves the interests and the city', async () => {
  const proposal = <AlertProposal interests={['job', 'poetry']} city="turbat" />;
  await renderWithProviders(proposal, { signedInAs: 'user-1' });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on alerts' }));
  await screen.findByText('Alerts are on');

  expect(getLastBody()).toMatchObject({ categories: ['job'], cities: ['turbat'] });
});
