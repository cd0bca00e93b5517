import { act, fireEvent, screen } from '@testing-library/react-native';

import { endSession } from '@/stores/session';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createNotificationRoutes } from '@dev/fakeServer/notificationRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { createSavedItemRoutes } from '@dev/fakeServer/savedItemRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { renderApp } from '@tests/support/renderApp';

const opportunities = [
  buildOpportunity({ title: 'Solar technician' }),
  buildOpportunity({ title: 'Solar course', category: 'workshop_training' }),
];

async function searchFor(text, options = {}) {
  const routes = [
    ...createOpportunityRoutes(opportunities),
    ...createAuthRoutes(),
    ...createNotificationRoutes(),
    ...createProfileRoutes(),
    ...createSavedItemRoutes(),
  ];
  const app = await renderApp({ url: '/search', routes, ...options });
  await screen.findByText('What are you looking for?');
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  return app;
}

test('one character asks for more', async () => {
  await searchFor('s');

  expect(await screen.findByText('Type at least 2 characters.')).toBeOnTheScreen();
});

test('a category chip narrows the results', async () => {
  await searchFor('solar');
  await screen.findByText('2 results');

  fireEvent.press(screen.getByRole('button', { name: 'Jobs' }));

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

test('a query without results is named', async () => {
  await searchFor('pilot');

  expect(await screen.findByText('No results for “\u2068pilot\u2069”')).toBeOnTheScreen();
});

test('Clear filters reveals the results that a filter hid', async () => {
  await searchFor('solar');
  fireEvent.press(screen.getByRole('button', { name: 'Scholarships' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('2 results')).toBeOnTheScreen();
});

test('a recent search can be repeated after a restart', async () => {
  const { restart } = await searchFor('solar');
  await restart({ url: '/search' });

  fireEvent.press(await screen.findByRole('button', { name: 'solar' }));

  expect(await screen.findByText('2 results')).toBeOnTheScreen();
});

test('a recent search can be removed', async () => {
  await searchFor('solar');
  fireEvent.changeText(screen.getByRole('searchbox'), '');

  fireEvent.press(await screen.findByRole('button', { name: 'Remove solar from recent searches' }));

  expect(await screen.findByText('What are you looking for?')).toBeOnTheScreen();
});

test("signing out hides the account's recent searches", async () => {
  await searchFor('solar', { signedInAs: 'user-1' });
  fireEvent.changeText(screen.getByRole('searchbox'), '');
  await screen.findByText('Recent searches');

  await act(() => endSession('signOut'));

  expect(await screen.findByText('What are you looking for?')).toBeOnTheScreen();
});
