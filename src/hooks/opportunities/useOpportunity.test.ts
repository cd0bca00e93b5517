import { act, waitFor } from '@testing-library/react-native';

import { startOpportunitySync } from '@/offline/syncOpportunities';
import { addDays, getToday } from '@/utils/dates';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { goOffline } from '@tests/support/network';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { useOpportunity } from './useOpportunity';

const opportunity = buildOpportunity();
const other = buildOpportunity();
const routes = createOpportunityRoutes([opportunity, other]);

async function renderOpportunity(id, savedCopy) {
  const hook = await renderHookWithProviders((currentId) => useOpportunity(currentId, savedCopy), {
    routes,
    initialProps: id,
  });
  await waitFor(() => expect(hook.result.current.status).not.toBe('loading'));
  return hook;
}

async function renderAfterSync() {
  const hook = await renderOpportunity(other.id);
  await act(() => startOpportunitySync().completion);
  return hook;
}

test('shows a recently synced opportunity without a request', async () => {
  const { result, rerender, server } = await renderAfterSync();

  await act(async () => rerender(opportunity.id));

  expect(result.current.opportunity).toEqual(opportunity);
  expect(server.requests.filter(({ path }) => path.id === opportunity.id)).toEqual([]);
});

test('shows a cached opportunity on an offline launch', async () => {
  (await renderAfterSync()).unmount();
  await goOffline();

  const { result } = await renderOpportunity(opportunity.id);

  expect(result.current.opportunity).toEqual(opportunity);
});

test('shows a saved copy offline, closed once its deadline has passed', async () => {
  await goOffline();
  const savedCopy = buildOpportunity({ deadline: addDays(getToday(), -1) });

  const { result } = await renderOpportunity(savedCopy.id, savedCopy);

  expect(result.current.opportunity).toEqual({ ...savedCopy, availability: 'closed' });
});

test('prefers a saved copy with a later revision', async () => {
  const savedCopy = { ...opportunity, revision: opportunity.revision + 1, availability: 'removed' };
  const { result } = await renderOpportunity(opportunity.id, savedCopy);

  await act(() => startOpportunitySync().completion);

  expect(result.current.opportunity).toEqual(savedCopy);
});

test('has the offline status without any copy', async () => {
  await goOffline();

  expect((await renderOpportunity(opportunity.id)).result.current.status).toBe('offline');
});

test('has the notFound status for an unknown id', async () => {
  expect((await renderOpportunity('unknown')).result.current.status).toBe('notFound');
});
