import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useOpportunityCache } from '@/offline/opportunityCache';
import { usePreferencesStore } from '@/stores/preferences';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createSavedItemRoutes } from '@dev/fakeServer/savedItemRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { buildSavedItem } from '@tests/factories/savedItem';
import { goOffline } from '@tests/support/network';
import { renderApp } from '@tests/support/renderApp';

function renderSavedTab(savedItems, { routes = [], ...options } = {}) {
  const opportunities = savedItems.map(({ opportunity }) => opportunity);
  return renderApp({
    url: '/saved',
    signedInAs: 'user-1',
    routes: [
      ...createAuthRoutes({ id: 'user-1' }),
      ...createOpportunityRoutes(),
      ...createSavedItemRoutes({ opportunities, savedItems }),
      ...routes,
    ],
    ...options,
  });
}

function findCard(title) {
  return screen.findByRole('button', { name: new RegExp(`^${title}[,،]`) });
}

function listRowTexts() {
  return screen
    .getAllByText(/^(Item \w+|This week|Within a month|Later)$/)
    .map(({ children }) => children.join(''));
}

function buildMixedItems() {
  return [
    buildSavedItem({ title: 'Item expired', dayCount: -1 }),
    buildSavedItem({ title: 'Item distant', dayCount: 31 }),
    buildSavedItem({ title: 'Item applied', dayCount: 8, isApplied: true }),
    buildSavedItem({ title: 'Item urgent', dayCount: 0 }),
  ];
}

test('items are grouped by deadline, with closed ones last', async () => {
  await renderSavedTab(buildMixedItems());
  await findCard('Item expired');

  expect(listRowTexts()).toEqual([
    'This week',
    'Item urgent',
    'Within a month',
    'Item applied',
    'Later',
    'Item distant',
    'Item expired',
  ]);
});

test.each([
  ['To apply 2', ['This week', 'Item urgent', 'Later', 'Item distant']],
  ['Applied 1', ['Within a month', 'Item applied']],
])('the tab "%s" lists only its items', async (name, expectedTexts) => {
  await renderSavedTab(buildMixedItems());

  fireEvent.press(await screen.findByRole('tab', { name }));

  await waitFor(() => expect(listRowTexts()).toEqual(expectedTexts));
});

test.each([
  [{ dayCount: -1 }, /Closed/],
  [{ availability: 'closed' }, /Closed/],
  [{ availability: 'updating' }, /Being updated/],
])('an item with %j is marked %s', async (overrides, label) => {
  await renderSavedTab([buildSavedItem({ title: 'Grant', ...overrides })]);

  expect(await findCard('Grant')).toHaveAccessibleName(label);
});

test('an item removed as fake carries a warning', async () => {
  await renderSavedTab([buildSavedItem({ availability: 'removed' })]);

  expect(await screen.findByText(/Don't pay any money/)).toBeOnTheScreen();
});

test('a swipe removes the item, and Undo restores it with its applied mark', async () => {
  const savedItems = [buildSavedItem({ title: 'Grant', isApplied: true })];
  await renderSavedTab(savedItems);

  fireEvent(await findCard('Grant'), 'swipeableOpen');
  await waitFor(() => expect(savedItems).toEqual([]));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await findCard('Grant')).toHaveAccessibleName(/Applied/);
  await waitFor(() => expect(savedItems).toHaveLength(1));
});

test.each([
  ['en', 'renderRightActions'],
  ['ur', 'renderLeftActions'],
])('in %s the remove panel comes from %s', async (language, propName) => {
  usePreferencesStore.setState({ language });
  await renderSavedTab([buildSavedItem({ title: 'Grant' })]);
  await findCard('Grant');

  const { props } = screen.UNSAFE_getByType(Swipeable);

  expect(['renderLeftActions', 'renderRightActions'].filter((name) => props[name])).toEqual([
    propName,
  ]);
});

test('the screen reader action removes the item', async () => {
  await renderSavedTab([buildSavedItem({ title: 'Grant' })]);

  const event = { nativeEvent: { actionName: 'remove' } };
  fireEvent(await findCard('Grant'), 'accessibilityAction', event);

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a visitor is offered sign-in', async () => {
  await renderSavedTab([], { signedInAs: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  const failRequest = () => Promise.reject(new FakeHttpError(500, 'internal_error'));
  const { server } = await renderSavedTab([], {
    routes: [defineRoute('GET', '/saved', failRequest)],
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  server.addRoutes(createSavedItemRoutes({ savedItems: [buildSavedItem({ title: 'Grant' })] }));
  fireEvent.press(retryButton);

  expect(await findCard('Grant')).toBeOnTheScreen();
});

test('details open offline from the saved copy when the opportunity cache lacks them', async () => {
  const item = buildSavedItem({ title: 'Grant', description: 'Covers hostel fees.' });
  const app = await renderSavedTab([item]);
  await findCard('Grant');
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  await goOffline();
  await app.restart({ url: '/saved' });

  fireEvent.press(await findCard('Grant'));

  expect(await screen.findByText('Covers hostel fees.')).toBeOnTheScreen();
});

test('a card saved offline in the Feed opens from Saved with its full text', async () => {
  const opportunity = buildOpportunity({ title: 'Grant', description: 'Covers hostel fees.' });
  const app = await renderSavedTab([], {
    url: '/',
    routes: createOpportunityRoutes([opportunity]),
  });
  await waitFor(() => expect(useOpportunityCache.getState().entries.size).toBe(1));
  await goOffline();
  fireEvent.press(await screen.findByRole('button', { name: 'Save Grant' }));
  await app.restart({ url: '/saved' });

  fireEvent.press(await findCard('Grant'));

  expect(await screen.findByText('Covers hostel fees.')).toBeOnTheScreen();
});

test('a closure that Detail finds is shown in the list after going back', async () => {
  const item = buildSavedItem({ title: 'Grant' });
  const { server } = await renderSavedTab([item]);
  const card = await findCard('Grant');
  Object.assign(item.opportunity, { availability: 'closed', revision: 99 });
  server.addRoutes(createOpportunityRoutes([item.opportunity]));

  fireEvent.press(card);
  await screen.findByText('Applications closed');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: /^Grant, .*Closed/ })).toBeOnTheScreen();
});
