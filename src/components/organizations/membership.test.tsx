import { screen } from '@testing-library/react-native';

import type { MyOrganization } from '@/api/generated';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createOrganizationRoutes } from '@dev/fakeServer/organizationRoutes';
import { createSubmissionRoutes } from '@dev/fakeServer/submissionRoutes';
import { buildMyOrganization } from '@tests/factories/organization';
import { pressButton, typeText } from '@tests/support/interactions';
import { failRequests, goOffline } from '@tests/support/network';
import { renderApp } from '@tests/support/renderApp';
import { addImage } from '@tests/support/submitForm';

function renderScreen(url: string, myOrganizations: MyOrganization[] = []) {
  return renderApp({
    url,
    signedInAs: 'user-1',
    routes: [
      ...createAuthRoutes({ id: 'user-1' }),
      ...createSubmissionRoutes(),
      ...createOpportunityRoutes([]),
      ...createOrganizationRoutes({ organizations: myOrganizations, myOrganizations }),
    ],
  });
}

test('an empty request marks all four fields', async () => {
  await renderScreen('/organizations/request');

  await pressButton('Send for review');

  expect(await screen.findAllByText('This is required.')).toHaveLength(4);
});

test('a request is blocked offline and keeps its text', async () => {
  await renderScreen('/organizations/request');
  await typeText('Name', 'Hingol Forum');
  await goOffline();

  await pressButton('Send for review');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hingol Forum')).toBeOnTheScreen();
});

test('a declined request shows its reason and can be sent again', async () => {
  await renderScreen('/organizations/mine', [
    buildMyOrganization({ status: 'declined', declineReason: 'Say where it works.' }),
  ]);
  await screen.findByText('Say where it works.');

  await pressButton('Edit and request again');
  await pressButton('Send for review');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test.each([
  [
    'new description',
    () => typeText('Description', 'Now also runs a library.'),
    { description: 'Now also runs a library.' },
  ],
  ['removed logo', () => pressButton('Remove image'), { logoImageId: null }],
  ['new logo', () => pressButton('Remove image').then(addImage), { logoImageId: 'image-1' }],
])('a %s sends only that field', async (_field, editField, expectedBody) => {
  const organization = buildMyOrganization({
    logoImageId: 'current-logo',
    logoUrl: 'https://example.org/logo.jpg',
  });
  const { server } = await renderScreen(`/organizations/${organization.id}`, [organization]);
  await pressButton('Edit description and logo');
  await screen.findByLabelText('Description');

  await editField();
  await pressButton('Save');

  await screen.findByText('Changes saved.');
  expect(server.requests.find(({ method }) => method === 'PATCH')?.body).toEqual(expectedBody);
});

test('a request that timed out can be retried', async () => {
  const organization = buildMyOrganization({ status: 'declined' });
  await renderScreen(`/organizations/request?copyId=${organization.id}`, [organization]);
  const restoreNetwork = failRequests((_url, { method }) => method === 'post', { isTimeout: true });
  await pressButton('Send for review');
  await screen.findByRole('button', { name: 'Retry' });
  restoreNetwork();

  await pressButton('Retry');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a non-member cannot open the edit form', async () => {
  await renderScreen('/organizations/edit?id=other');

  expect(await screen.findByText('Only members can edit this')).toBeOnTheScreen();
});

test('a member can leave a hidden organization', async () => {
  await renderScreen('/organizations/mine', [buildMyOrganization({ status: 'hidden' })]);

  await pressButton('Leave organization');
  await pressButton('Leave');

  expect(await screen.findByText('Post as your organization')).toBeOnTheScreen();
});
