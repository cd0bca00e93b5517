import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createOrganizationRoutes } from '@dev/fakeServer/organizationRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { fireEvent, screen } from '@testing-library/react-native';

import type { MyOrganization } from '@/api/generated';
import { buildMyOrganization } from '@tests/factories/organization';
import { goOffline } from '@tests/support/network';
import { renderApp } from '@tests/support/renderApp';

function launch(url: string, myOrganizations: MyOrganization[] = []) {
  return renderApp({
    url,
    signedInAs: 'user-1',
    routes: [
      ...createAuthRoutes({ id: 'user-1' }),
      ...createProfileRoutes(),
      ...createOpportunityRoutes([]),
      ...createOrganizationRoutes({ organizations: myOrganizations, myOrganizations }),
    ],
  });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('an empty request marks all four fields', async () => {
  await launch('/organizations/request');

  await pressButton('Send for review');

  expect(await screen.findAllByText('This is required.')).toHaveLength(4);
});

test('a request is blocked offline and keeps its text', async () => {
  await launch('/organizations/request');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Hingol Forum');
  await goOffline();

  await pressButton('Send for review');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hingol Forum')).toBeOnTheScreen();
});

test('a declined request shows its reason and can be sent again', async () => {
  await launch('/organizations/mine', [
    buildMyOrganization({ status: 'declined', declineReason: 'Say where it works.' }),
  ]);
  await screen.findByText('Say where it works.');

  await pressButton('Edit and request again');
  await pressButton('Send for review');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test.each([
  [
    'description',
    () => fireEvent.changeText(screen.getByLabelText('Description'), 'Now also runs a library.'),
    { description: 'Now also runs a library.' },
  ],
  ['logo', () => pressButton('Remove image'), { logoImageId: null }],
])('an edit of the %s sends only that field', async (_field, editField, expectedBody) => {
  const organization = buildMyOrganization({
    logoImageId: 'image-1',
    logoUrl: 'https://example.org/logo.jpg',
  });
  const { server } = await launch(`/organizations/${organization.id}`, [organization]);
  await pressButton('Edit description and logo');
  await screen.findByLabelText('Description');

  await editField();
  await pressButton('Save');

  await screen.findByText('Changes saved.');
  expect(server.requests.find(({ method }) => method === 'PATCH')?.body).toEqual(expectedBody);
});

test('a non-member cannot open the edit form', async () => {
  await launch('/organizations/edit?id=other');

  expect(await screen.findByText('Only members can edit this')).toBeOnTheScreen();
});

test('a member can leave a hidden organization', async () => {
  await launch('/organizations/mine', [buildMyOrganization({ status: 'hidden' })]);

  await pressButton('Leave organization');
  await pressButton('Leave');

  expect(await screen.findByText('Post as your organization')).toBeOnTheScreen();
});
