import { act, fireEvent, screen } from '@testing-library/react-native';

import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { renderApp } from '@tests/support/renderApp';

async function openLinkAndRelaunch(role, name) {
  const opportunity = buildOpportunity({
    applyUrl: 'https://example.org/apply',
    contact: 'hr@example.com',
  });
  const url = `/o/${opportunity.id}`;
  const routes = [...createAuthRoutes({ id: 'user-1' }), ...createOpportunityRoutes([opportunity])];
  const app = await renderApp({ url, signedInAs: 'user-1', routes });
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await app.restart({ url });
  await screen.findByText('How to apply');
}

test.each([
  ['button', /^Apply on/],
  ['link', /example\.org\/apply/],
])('the Apply %s leads to the question', async (role, name) => {
  await openLinkAndRelaunch(role, name);

  expect(await screen.findByText('Did you apply?')).toBeOnTheScreen();
});

test('a contact link beside an apply URL leads to no question', async () => {
  await openLinkAndRelaunch('link', /hr@example\.com/);

  expect(screen.queryByText('Did you apply?')).toBeNull();
});
