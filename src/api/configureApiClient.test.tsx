import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import { getAccountStorageKey } from '@/stores/accountStorage';
import { onSessionEnd, startSession, useUserId } from '@/stores/session';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { failRequests } from '@tests/support/network';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { listOpportunities } from './generated';

function renderSession(handleRequest) {
  const routes = [defineRoute('GET', '/opportunities', handleRequest)];
  return renderHookWithProviders(useUserId, { routes, signedInAs: 'user-1' });
}

function throwUnauthorized() {
  throw new FakeHttpError(401, 'unauthorized');
}

async function sendRequest() {
  let outcome;
  await act(async () => {
    outcome = await listOpportunities().catch((error) => error);
  });
  return outcome;
}

test('sends the restored token as a bearer header', async () => {
  const { server } = await renderSession(() => ({}));

  await sendRequest();

  expect(server.requests.at(-1).headers.authorization).toBe('Bearer token-user-1');
});

test('rejects with the status, code and extra fields of the error body', async () => {
  await renderSession(() => {
    throw new FakeHttpError(403, 'wrong_pin', { remainingAttempts: 4 });
  });

  expect(await sendRequest()).toMatchObject({
    status: 403,
    code: 'wrong_pin',
    body: { remainingAttempts: 4 },
  });
});

test('rejects with the timeout code after 15 seconds', async () => {
  await renderSession(() => ({}));
  failRequests((url, config) => config.timeout === 15_000, { isTimeout: true });

  expect(await sendRequest()).toMatchObject({ status: null, code: 'timeout' });
});

test('signs out and clears the token on a 401', async () => {
  const { result, services } = await renderSession(throwUnauthorized);

  await sendRequest();

  expect([result.current, await services.tokenStorage.getToken()]).toEqual([null, null]);
});

test("erases the account's storage on a 401 and keeps other keys", async () => {
  await AsyncStorage.setItem(getAccountStorageKey('user-1', 'draft:submit'), '{}');
  await AsyncStorage.setItem('queue:user-1', '[]');
  await renderSession(throwUnauthorized);

  await sendRequest();

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['queue:user-1']));
});

test('notifies listeners once for simultaneous 401 responses', async () => {
  await renderSession(throwUnauthorized);
  const listener = jest.fn();
  const unsubscribe = onSessionEnd(listener);

  await act(() => Promise.allSettled([listOpportunities(), listOpportunities()]));
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ userId: 'user-1', reason: 'expired' }]]);
});

test('keeps a newer session when a 401 of the previous one arrives late', async () => {
  const { result } = await renderSession(async () => {
    await startSession({ token: 'token-user-2', userId: 'user-2' });
    throwUnauthorized();
  });

  await sendRequest();

  expect(result.current).toBe('user-2');
});
