import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { listOpportunities } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { getAccountQueryKey, getPublicQueryKey } from '@/api/queryKeys';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { endSession, restoreSession, useUserId } from '@/stores/session';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { goOffline } from '@tests/support/network';
import { flushEffects } from '@tests/support/prepareLaunch';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;
const page = { items: [{ id: 'first' }], nextCursor: null };
const routes = [defineRoute('GET', '/opportunities', () => page)];
const fetchPage = async () => (await listOpportunities()).data;

function useAccountPage(meta) {
  const userId = useUserId();
  const queryKey = getAccountQueryKey(userId, 'example');
  const query = useQuery({ queryKey, queryFn: fetchPage, enabled: userId !== null, meta });
  return { status: useQueryStatus(query), data: query.data };
}

async function fetchOnce(useHook) {
  const hook = await renderHookWithProviders(useHook, { routes, signedInAs: 'user-1' });
  await waitFor(() => expect(hook.result.current.status).toBe('ready'));
  await flushEffects();
  return hook;
}

async function restartOffline(hook, useHook, signedInAs = 'user-1') {
  hook.unmount();
  await goOffline();
  const { result } = await renderHookWithProviders(useHook, { signedInAs });
  await waitFor(() => expect(result.current.status).not.toBe('loading'));
  return result.current;
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('restores account data offline after 30 days', async () => {
  const hook = await fetchOnce(useAccountPage);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + THIRTY_DAYS_MS);

  expect((await restartOffline(hook, useAccountPage)).data).toEqual(page);
});

test('restores a public paged query offline', async () => {
  const usePublicPages = () => usePagedQuery({ queryKey: getPublicQueryKey('example'), fetchPage });
  const hook = await fetchOnce(usePublicPages);

  expect((await restartOffline(hook, usePublicPages)).items).toEqual(page.items);
});

test('persists setQueryData', async () => {
  const hook = await fetchOnce(useAccountPage);
  await act(async () => queryClient.setQueryData(getAccountQueryKey('user-1', 'example'), 'new'));

  expect((await restartOffline(hook, useAccountPage)).data).toBe('new');
});

test("does not restore one account's data for another", async () => {
  const hook = await fetchOnce(useAccountPage);

  expect((await restartOffline(hook, useAccountPage, 'user-2')).status).toBe('offline');
});

test('does not persist a query that opts out', async () => {
  const useMemoryPage = () => useAccountPage({ isPersisted: false });
  const hook = await fetchOnce(useMemoryPage);

  expect((await restartOffline(hook, useMemoryPage)).status).toBe('offline');
});

test('leaves nothing on disk after sign-out, even if a response arrives later', async () => {
  await fetchOnce(useAccountPage);

  await act(() => endSession('signOut'));
  await act(async () => queryClient.setQueryData(getAccountQueryKey('user-1', 'late'), page));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('erases account data when the session ends in a background task', async () => {
  const { services, unmount } = await fetchOnce(useAccountPage);
  unmount();
  await restoreSession(services.tokenStorage);

  await endSession('expired');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
