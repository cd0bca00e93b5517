import { screen } from '@testing-library/react-native';
import { useQuery } from '@tanstack/react-query';
import { Text } from 'react-native';

import { getOpportunity, listOpportunities } from '@/api/generated';
import { buildOpportunity } from '@tests/factories/opportunity';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { createOpportunityRoutes } from './opportunityRoutes';

function OpportunityTitle({ id }) {
  const { data } = useQuery({
    queryKey: ['title', id],
    queryFn: async () => (await getOpportunity({ path: { id } })).data,
  });
  return <Text>{data?.title}</Text>;
}

test('serves a declared route to a component through the generated client', async () => {
  const opportunity = buildOpportunity();

  await renderWithProviders(<OpportunityTitle id={opportunity.id} />, {
    routes: createOpportunityRoutes([opportunity]),
  });

  expect(await screen.findByText(opportunity.title)).toBeOnTheScreen();
});

test('records the bearer token of the signed-in user', async () => {
  const routes = createOpportunityRoutes();
  const { server } = await renderWithProviders(<Text />, { routes, signedInAs: 'user-1' });

  await listOpportunities();

  expect(server.requests.at(-1).headers.authorization).toBe('Bearer token-user-1');
});

test('rejects a request to an undeclared route and names the route', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await renderWithProviders(<Text />);

  await expect(listOpportunities()).rejects.toMatchObject({ code: 'undeclared_route' });
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('GET /opportunities'));
});
