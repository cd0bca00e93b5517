import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useFeed } from '@/hooks/opportunities/useFeed';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { failRequests } from '@tests/support/network';
import { renderWithProviders } from '@tests/support/renderWithProviders';

function FeedStatus() {
  return <Text>{useFeed({}).status}</Text>;
}

test('repeats a query that timed out from the Retry toast', async () => {
  const restoreRequests = failRequests((url) => url.pathname === '/opportunities', {
    isTimeout: true,
  });
  await renderWithProviders(<FeedStatus />, { routes: createOpportunityRoutes() });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  restoreRequests();
  fireEvent.press(retryButton);

  expect(await screen.findByText('ready')).toBeOnTheScreen();
});
