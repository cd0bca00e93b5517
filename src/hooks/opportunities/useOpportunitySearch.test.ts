import { act, waitFor } from '@testing-library/react-native';

import { client } from '@/api/generated/client.gen';
import { startOpportunitySync } from '@/offline/syncOpportunities';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { failRequests, goOffline } from '@tests/support/network';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { useOpportunitySearch } from './useOpportunitySearch';

const opportunities = [
  buildOpportunity({ title: 'Nurse', category: 'job' }),
  buildOpportunity({ title: 'Nurse training', category: 'workshop_training' }),
];

async function renderSearch(routes = []) {
  jest.useFakeTimers();
  const hook = await renderHookWithProviders(
    (text) => useOpportunitySearch(text, { category: 'job' }),
    { routes: [...createOpportunityRoutes(opportunities), ...routes], initialProps: '' },
  );
  return {
    result: hook.result,
    listQueries: () => hook.server.requests.flatMap(({ query }) => query.q ?? []),
    async typeText(text, pauseMs = 300) {
      hook.rerender(text);
      await act(() => jest.advanceTimersByTimeAsync(pauseMs));
    },
  };
}

test('sends no request for one character', async () => {
  const { listQueries, typeText } = await renderSearch();

  await typeText(' n ');

  expect(listQueries()).toEqual([]);
});

test('sends only the text that stayed for 300 ms', async () => {
  const { listQueries, typeText } = await renderSearch();

  await typeText('nu', 299);
  await typeText('nurse ');

  expect(listQueries()).toEqual(['nurse']);
});

test('aborts a superseded request', async () => {
  const { typeText } = await renderSearch([
    defineRoute('GET', '/opportunities', () => new Promise(() => undefined)),
  ]);
  const signals = [];
  client.instance.interceptors.request.use((config) => {
    signals.push(config.signal);
    return config;
  });

  await typeText('nu');
  await typeText('nurse');

  expect(signals.map(({ aborted }) => aborted)).toEqual([true, false]);
});

test.each([
  ['the request fails', () => failRequests((url) => url.searchParams.has('q'))],
  ['offline', goOffline],
])('searches the filtered cache when %s', async (_, breakSearch) => {
  const { result, typeText } = await renderSearch();
  await act(() => startOpportunitySync().completion);
  await breakSearch();

  await typeText('nurse');

  await waitFor(() =>
    expect(result.current).toMatchObject({ isFromCache: true, items: [{ title: 'Nurse' }] }),
  );
});

test('has the error status when the request fails and nothing is cached', async () => {
  const { result, typeText } = await renderSearch();
  failRequests((url) => url.searchParams.has('q'));

  await typeText('nurse');

  await waitFor(() => expect(result.current.status).toBe('error'));
});
