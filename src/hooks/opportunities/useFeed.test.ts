import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import { startOpportunitySync } from '@/offline/syncOpportunities';
import { addDays, getToday } from '@/utils/dates';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { failRequests, goOffline, goOnline } from '@tests/support/network';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { useFeed } from './useFeed';

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;
const listTitles = (feed) => feed.items.map(({ title }) => title);
const buildOpportunities = (length) => Array.from({ length }, () => buildOpportunity());

async function renderFeed(routes = [], filters = {}) {
  const hook = await renderHookWithProviders(useFeed, { routes, initialProps: filters });
  await waitFor(() => expect(hook.result.current.status).not.toBe('loading'));
  return hook;
}

async function renderSyncedFeed(opportunities) {
  const hook = await renderFeed(createOpportunityRoutes(opportunities));
  await act(() => startOpportunitySync().completion);
  return hook;
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('loads the next page', async () => {
  const { result } = await renderFeed(createOpportunityRoutes(buildOpportunities(25)));

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.items).toHaveLength(25));
});

test('has cached cards in its first render, while no request completes', async () => {
  (await renderSyncedFeed([buildOpportunity({ title: 'Cached' })])).unmount();
  const renders = [];

  await renderHookWithProviders(() => renders.push(useFeed({})), {
    routes: [defineRoute('GET', '/opportunities', () => new Promise(() => undefined))],
  });

  expect(listTitles(renders[0])).toEqual(['Cached']);
});

test('filters the whole cache offline', async () => {
  const scholarship = buildOpportunity({ title: 'Oldest', category: 'scholarship' });
  (await renderSyncedFeed([...buildOpportunities(30), scholarship])).unmount();
  await goOffline();

  const { result } = await renderFeed([], { category: 'scholarship' });

  expect(listTitles(result.current)).toEqual(['Oldest']);
});

test('opens a 30-day-old cache without the opportunities that closed since', async () => {
  const open = buildOpportunity({ title: 'Open', deadline: addDays(getToday(), 40) });
  const closed = buildOpportunity({ deadline: addDays(getToday(), 10) });
  (await renderSyncedFeed([open, closed])).unmount();
  await goOffline();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + THIRTY_DAYS_MS);

  const { result } = await renderFeed();

  expect(listTitles(result.current)).toEqual(['Open']);
});

test('omits an unlisted opportunity offline after the next sync', async () => {
  const opportunities = [buildOpportunity(), buildOpportunity({ title: 'Listed' })];
  const { result } = await renderSyncedFeed(opportunities);
  opportunities.shift();
  await act(() => startOpportunitySync().completion);

  await goOffline();

  expect(listTitles(result.current)).toEqual(['Listed']);
});

test('drops an unlisted opportunity from the open feed after a sync', async () => {
  const opportunities = [buildOpportunity(), buildOpportunity({ title: 'Listed' })];
  const { result } = await renderSyncedFeed(opportunities);
  opportunities.shift();

  await act(() => startOpportunitySync().completion);

  await waitFor(() => expect(listTitles(result.current)).toEqual(['Listed']));
});

test('has the offline status on a first launch without a network', async () => {
  await goOffline();

  const { result } = await renderFeed();

  expect(result.current.status).toBe('offline');
});

test('loads by itself when the network returns', async () => {
  await goOffline();
  const { result } = await renderFeed(createOpportunityRoutes(buildOpportunities(1)));

  await goOnline();

  await waitFor(() => expect(result.current.items).toHaveLength(1));
});

test('keeps the cached items beyond the first page when the network returns', async () => {
  const { result } = await renderSyncedFeed(buildOpportunities(45));
  await goOffline();

  await goOnline();

  await waitFor(() => expect(result.current.isFromCache).toBe(false));
  expect(result.current.items).toHaveLength(45);
});

test('does not append a newly synced opportunity below older ones', async () => {
  const opportunities = buildOpportunities(45);
  const { result } = await renderSyncedFeed(opportunities);
  await goOffline();
  await goOnline();
  opportunities.unshift(buildOpportunity({ title: 'New', approvedAt: '2099-01-01T00:00:00Z' }));

  await act(() => startOpportunitySync().completion);

  expect(listTitles(result.current).slice(1)).not.toContain('New');
});

test('is empty, not offline, when no cached opportunity matches', async () => {
  (await renderSyncedFeed(buildOpportunities(1))).unmount();
  await goOffline();

  const { result } = await renderFeed([], { category: 'competition' });

  expect(result.current).toMatchObject({ status: 'ready', items: [] });
});

test('shows a new opportunity after a refresh', async () => {
  const opportunities = [];
  const { result } = await renderSyncedFeed(opportunities);
  opportunities.push(buildOpportunity({ title: 'New' }));

  await act(() => result.current.refresh());

  await waitFor(() => expect(listTitles(result.current)).toEqual(['New']));
});

test('keeps its items when the next page fails', async () => {
  const { result } = await renderFeed(createOpportunityRoutes(buildOpportunities(25)));
  failRequests((url) => url.searchParams.has('cursor'), { isTimeout: true });

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.hasLoadMoreFailed).toBe(true));
  expect(result.current.items).toHaveLength(20);
});

describe('with a full disk', () => {
  const writeMock = jest.mocked(AsyncStorage.multiSet);
  const writeValues = writeMock.getMockImplementation();

  beforeEach(() => writeMock.mockRejectedValue(new Error('database or disk is full')));
  afterEach(() => writeMock.mockImplementation(writeValues));

  test('works online', async () => {
    const { result } = await renderSyncedFeed(buildOpportunities(3));

    expect(result.current.items).toHaveLength(3);
  });

  test('stops downloading after the first batch', async () => {
    const { server } = await renderSyncedFeed(buildOpportunities(120));

    expect(
      server.requests.filter(({ pathname }) => pathname === '/sync/opportunities'),
    ).toHaveLength(1);
  });
});
