import { act, screen } from '@testing-library/react-native';

import { listOpportunities } from '@/api/generated';
import { addDays, getPakistanInstant, getToday } from '@/utils/dates';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { failRequests, goOffline, goOnline } from '@tests/support/network';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { OfflineBanner } from './OfflineBanner';

test('shows the time of an update made today', async () => {
  await goOffline();

  await renderWithProviders(<OfflineBanner updatedAt={+getPakistanInstant(getToday(), 8)} />);

  expect(screen.getByText('Offline – last updated 08:00')).toBeOnTheScreen();
});

test('adds the date of an earlier update', async () => {
  await goOffline();
  const updatedAt = +getPakistanInstant(addDays(getToday(), -1), 23);

  await renderWithProviders(<OfflineBanner updatedAt={updatedAt} />);

  expect(screen.getByText(/^Offline – last updated \d+ \w{3}, 23:00$/)).toBeOnTheScreen();
});

test('disappears when the network returns', async () => {
  await goOffline();
  await renderWithProviders(<OfflineBanner />);

  await goOnline();

  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('appears when NetInfo reports a connection but the server stops answering', async () => {
  await renderWithProviders(<OfflineBanner />);
  failRequests(() => true, { isTimeout: true });

  await act(() => listOpportunities().catch(() => undefined));

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test("appears when a carrier's page answers /health", async () => {
  const routes = [defineRoute('HEAD', '/health', () => 'Buy a bundle')];

  await renderWithProviders(<OfflineBanner />, { routes });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('stays hidden when one route fails and /health answers', async () => {
  await renderWithProviders(<OfflineBanner />);
  failRequests((url) => url.pathname === '/opportunities');

  await act(() => listOpportunities().catch(() => undefined));

  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('clears by itself when the server answers again', async () => {
  jest.useFakeTimers();
  const restoreRequests = failRequests(() => true);
  await renderWithProviders(<OfflineBanner />);
  await screen.findByText('Offline');

  restoreRequests();
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('does not poll /health while online', async () => {
  jest.useFakeTimers();
  const { server } = await renderWithProviders(<OfflineBanner />);

  await act(() => jest.advanceTimersByTimeAsync(3_600_000));

  expect(server.requests).toHaveLength(1);
});
