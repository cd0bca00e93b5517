import { act, waitFor } from '@testing-library/react-native';

import { startOpportunitySync } from '@/offline/syncOpportunities';
import { addDays, getToday } from '@/utils/dates';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { goOffline } from '@tests/support/network';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { useClosingSoon } from './useClosingSoon';

function renderClosingSoon(dayCounts) {
  const opportunities = dayCounts.map((dayCount) =>
    buildOpportunity({ title: `${dayCount} days`, deadline: addDays(getToday(), dayCount) }),
  );
  return renderHookWithProviders(() => useClosingSoon({}).map(({ title }) => title), {
    routes: createOpportunityRoutes(opportunities),
  });
}

test('lists the opportunities that close within 7 days', async () => {
  const { result } = await renderClosingSoon([0, 7, 8]);

  await waitFor(() => expect(result.current).toEqual(['0 days', '7 days']));
});

test('lists cached opportunities offline, soonest first', async () => {
  const { result } = await renderClosingSoon([5, 30, 1]);
  await act(() => startOpportunitySync().completion);

  await goOffline();

  expect(result.current).toEqual(['1 days', '5 days']);
});
