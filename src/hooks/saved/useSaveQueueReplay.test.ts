import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession, startSession, useSessionStore } from '@/stores/session';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { createSavedItemRoutes } from '@dev/fakeServer/savedItemRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { buildSavedItem } from '@tests/factories/savedItem';
import { goOffline, goOnline } from '@tests/support/network';
import { makeChange, renderSaved } from '@tests/support/renderSaved';

const DAY_MS = 24 * 60 * 60 * 1000;
const opportunity = buildOpportunity({ title: 'Field officer' });

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function renderWithOfflineSave() {
  const savedItems = [];
  const app = await renderSaved({ opportunities: [opportunity], savedItems });
  await goOffline();
  await makeChange('save', opportunity);
  const routes = createSavedItemRoutes({ opportunities: [opportunity], savedItems });
  return { ...app, savedItems, restoreRoutes: () => app.server.addRoutes(routes) };
}

function failSaves(server, status, code) {
  server.addRoutes([
    defineRoute('POST', '/saved', () => Promise.reject(new FakeHttpError(status, code))),
  ]);
}

function signInAs(userId) {
  return act(() => startSession({ token: `token-${userId}`, userId }));
}

test('an offline save shows at once and the toast says that it is queued', async () => {
  const app = await renderWithOfflineSave();

  expect(app.listTitles()).toEqual(['Field officer']);
  expect(screen.getByText(/^You're offline. Saved on this phone/)).toBeOnTheScreen();
});

test('save, unsave, save replays in order and ends saved', async () => {
  const app = await renderWithOfflineSave();
  await makeChange('unsave', opportunity);
  await makeChange('save', opportunity);

  await goOnline();
  await app.waitUntilSent();

  expect(app.listWrites().map(({ method }) => method)).toEqual(['POST', 'DELETE', 'POST']);
  expect(app.savedItems).toHaveLength(1);
  expect(app.listTitles()).toEqual(['Field officer']);
});

test('an applied mark made offline reaches the server', async () => {
  const app = await renderWithOfflineSave();
  await makeChange('markApplied', opportunity);

  await goOnline();
  await app.waitUntilSent();

  expect(app.savedItems[0].appliedAt).not.toBeNull();
});

test('the queue survives a restart 30 days later', async () => {
  const firstLaunch = await renderWithOfflineSave();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * DAY_MS);

  const secondLaunch = await firstLaunch.restart();
  expect(secondLaunch.listTitles()).toEqual(['Field officer']);
  await goOnline();
  await secondLaunch.waitUntilSent();

  expect(firstLaunch.savedItems).toHaveLength(1);
});

test('the queue survives a 401 and replays after the same account signs in', async () => {
  const app = await renderWithOfflineSave();
  failSaves(app.server, 401, 'unauthorized');
  await goOnline();
  await waitFor(() => expect(useSessionStore.getState().userId).toBeNull());

  app.restoreRoutes();
  await signInAs('user-a');

  await waitFor(() => expect(app.savedItems).toHaveLength(1));
});

test("one account's queue never reaches another account", async () => {
  const app = await renderWithOfflineSave();
  await act(() => endSession('expired'));
  await signInAs('user-b');

  await goOnline();
  await waitFor(() => expect(app.result.current.status).toBe('ready'));

  expect(app.listWrites()).toEqual([]);
  expect(app.listTitles()).toEqual([]);
});

test('signing out erases the queue', async () => {
  await renderWithOfflineSave();

  await act(() => endSession('signOut'));

  expect(await AsyncStorage.getItem('saveQueue:user-a')).toBeNull();
});

test('a refused change is dropped with a message and does not block the rest', async () => {
  const app = await renderSaved({ opportunities: [opportunity] });
  await goOffline();
  await makeChange('save', buildOpportunity({ title: 'Unknown post' }));
  await makeChange('save', opportunity);

  await goOnline();
  await app.waitUntilSent();

  expect(app.listTitles()).toEqual(['Field officer']);
  expect(screen.getByText(/Unknown post.*no longer available/)).toBeOnTheScreen();
});

test.each([500, 503, 429])('a change answered with %i is kept and retried', async (status) => {
  const app = await renderWithOfflineSave();
  failSaves(app.server, status, 'unavailable');
  await goOnline();
  await waitFor(() => expect(app.listWrites()).toHaveLength(1));

  app.restoreRoutes();

  await waitFor(() => expect(app.savedItems).toHaveLength(1));
});

test('a refetch does not undo a queued change', async () => {
  const savedItems = [buildSavedItem({ title: 'Removed' })];
  const app = await renderSaved({ savedItems });
  const stallRequest = () => new Promise(() => {});
  app.server.addRoutes([defineRoute('DELETE', '/saved/{opportunityId}', stallRequest)]);
  await makeChange('unsave', savedItems[0].opportunity);
  await makeChange('save', opportunity);

  savedItems.push(buildSavedItem({ title: 'From another phone' }));
  await act(async () => app.result.current.retry());

  await waitFor(() => expect(app.listTitles()).toEqual(['From another phone', 'Field officer']));
});

test('a list response that predates an accepted change does not undo it', async () => {
  const savedItems = [];
  const app = await renderSaved({ opportunities: [opportunity], savedItems });
  let resolveStaleResponse;
  const staleResponse = new Promise((resolve) => (resolveStaleResponse = resolve));
  app.server.addRoutes([defineRoute('GET', '/saved', () => staleResponse)]);
  await act(async () => app.result.current.retry());
  app.server.addRoutes(createSavedItemRoutes({ opportunities: [opportunity], savedItems }));
  await makeChange('save', opportunity);
  await app.waitUntilSent();

  await act(async () => resolveStaleResponse({ items: [] }));

  expect(app.listTitles()).toEqual(['Field officer']);
});

test('an accepted save does not download the list again', async () => {
  const app = await renderSaved({ opportunities: [opportunity] });

  await makeChange('save', opportunity);
  await app.waitUntilSent();

  expect(app.server.requests.filter(({ method }) => method === 'GET')).toHaveLength(1);
});

test('an offline change that cannot be stored is reported', async () => {
  await renderSaved();
  await goOffline();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await makeChange('save', opportunity);

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
