import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useFiltersStore } from '@/stores/filters';
import { addDays, getToday } from '@/utils/dates';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { createFailingRoute } from '@tests/support/createFailingRoute';
import { pressButton } from '@tests/support/interactions';
import { goOffline } from '@tests/support/network';
import { renderApp } from '@tests/support/renderApp';

const job = buildOpportunity({ title: 'Driver' });
const scholarship = buildOpportunity({ title: 'Grant', category: 'scholarship', mode: 'online' });

function renderFeed(opportunities = [job, scholarship]) {
  return renderApp({ routes: createOpportunityRoutes(opportunities) });
}

test('a card opens its detail', async () => {
  const { getPathname } = await renderFeed();

  await pressButton(/^Driver/);

  await waitFor(() => expect(getPathname()).toBe(`/o/${job.id}`));
});

test('one Back returns to the feed after a double tap on a card', async () => {
  const { getPathname } = await renderFeed();
  const card = await screen.findByRole('button', { name: /^Driver/ });
  fireEvent.press(card);
  fireEvent.press(card);

  await pressButton('Back');

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test('the filter sheet applies its choices only on Show results', async () => {
  await renderFeed();
  await screen.findByText('Driver');
  await pressButton('Filters');

  fireEvent.press(await screen.findByRole('radio', { name: 'Online' }));
  expect(screen.getByText('Driver')).toBeOnTheScreen();
  await pressButton('Show results');

  await waitFor(() => expect(screen.queryByText('Driver')).toBeNull());
  expect(await screen.findByText('Grant')).toBeOnTheScreen();
});

test('filters are remembered after a restart', async () => {
  const { restart } = await renderFeed();
  await pressButton('Scholarships');

  await restart();

  expect(await screen.findByText('Grant')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scholarships' })).toBeSelected();
  expect(screen.queryByText('Driver')).toBeNull();
});

test('an unknown stored city is dropped and the other filters are kept', async () => {
  const state = { category: 'job', location: { type: 'city', slug: 'atlantis' } };
  await AsyncStorage.setItem('filters', JSON.stringify({ state, version: 0 }));

  await useFiltersStore.persist.rehydrate();

  expect(useFiltersStore.getState()).toMatchObject({ category: 'job', location: null });
});

test('Clear filters leaves the no-match state', async () => {
  await renderFeed();
  await pressButton('Competitions');
  await screen.findByText('No opportunities match these filters');

  await pressButton('Clear filters');

  expect(await screen.findByText('Driver')).toBeOnTheScreen();
});

test('See all sorts the feed by deadline', async () => {
  const deadline = addDays(getToday(), 2);
  await renderFeed(Array.from({ length: 5 }, () => buildOpportunity({ deadline })));

  await pressButton('See all');

  expect(await screen.findByRole('button', { name: 'Show latest' })).toBeOnTheScreen();
  expect(useFiltersStore.getState().sort).toBe('closing_soon');
});

test('reaching the end requests the next page', async () => {
  const { server } = await renderFeed(Array.from({ length: 25 }, () => buildOpportunity()));
  await screen.findByText('Latest');

  await waitFor(() => {
    fireEvent(screen.getByTestId('feed-list'), 'endReached');
    expect(server.requests.some(({ query }) => query.cursor)).toBe(true);
  });
});

test('a feed under another screen requests no next page', async () => {
  const opportunities = [job, ...Array.from({ length: 25 }, () => buildOpportunity())];
  const { server, getPathname } = await renderFeed(opportunities);
  await pressButton(/^Driver/);
  await waitFor(() => expect(getPathname()).toBe(`/o/${job.id}`));
  const hiddenList = screen.getByTestId('feed-list', { includeHiddenElements: true });

  await act(async () => fireEvent(hiddenList, 'endReached'));

  expect(server.requests.filter(({ query }) => query.cursor)).toEqual([]);
});

test('For you asks a visitor to sign in', async () => {
  await renderFeed();

  await pressButton('For you');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a hub without opportunities invites a submission', async () => {
  await renderFeed([]);

  expect(await screen.findByRole('button', { name: 'Share an opportunity' })).toBeOnTheScreen();
});

test('Retry loads the feed after a server error', async () => {
  const failingRoute = createFailingRoute('GET', '/opportunities', 500, 'internal_error');
  const { server } = await renderApp({ routes: [...createOpportunityRoutes(), failingRoute] });
  await screen.findByText("Couldn't load this");
  server.addRoutes(createOpportunityRoutes([job]));

  await pressButton('Retry');

  expect(await screen.findByText('Driver')).toBeOnTheScreen();
});

test('a first launch offline explains what to do', async () => {
  await goOffline();

  await renderFeed();

  expect(await screen.findByText('Connect once to get started')).toBeOnTheScreen();
});
