import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { createModerationRoutes } from '@dev/fakeServer/moderationRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import {
  buildHistoryEntry,
  buildModeratedOrganization,
  buildReportGroup,
  buildReview,
} from '@tests/factories/moderation';
import { createFailingRoute } from '@tests/support/createFailingRoute';
import { pressEnabledButton } from '@tests/support/moderation';
import { renderApp } from '@tests/support/renderApp';

function openModeration(rows = {}, role = 'moderator') {
  return renderApp({
    url: '/moderation',
    signedInAs: 'user-1',
    routes: [
      ...createAuthRoutes({ role }),
      ...createOpportunityRoutes([]),
      ...createProfileRoutes(),
      ...createModerationRoutes(rows),
    ],
  });
}

test('a user is told that the screen is for moderators, and requests nothing', async () => {
  const { server } = await openModeration({}, 'user');

  expect(await screen.findByText('For moderators only')).toBeVisible();
  expect(server.requests.filter(({ pathname }) => pathname.startsWith('/moderation'))).toEqual([]);
});

test('a revoked role closes the screen at the next request', async () => {
  const { server } = await openModeration();
  await screen.findByText('The queue is clear');
  server.addRoutes([
    ...createAuthRoutes({ role: 'user' }),
    createFailingRoute('GET', '/moderation/opportunities', 403, 'forbidden'),
  ]);

  await pressEnabledButton('Check again');

  expect(await screen.findByText('For moderators only')).toBeVisible();
});

test('dismissed reports leave the list', async () => {
  await openModeration({ reportGroups: [buildReportGroup()] });
  fireEvent.press(await screen.findByRole('tab', { name: 'Reports 1' }));

  await pressEnabledButton('Dismiss');
  await pressEnabledButton('Dismiss reports');

  expect(await screen.findByText('No open reports')).toBeVisible();
});

test('archiving requires a reason', async () => {
  await openModeration({ reportGroups: [buildReportGroup()] });
  fireEvent.press(await screen.findByRole('tab', { name: 'Reports 1' }));
  await pressEnabledButton('Archive');
  await screen.findByText('Archive this post?');

  await pressEnabledButton('Archive');

  expect(await screen.findByText('Choose a reason')).toBeVisible();
});

test.each([
  ['approve_opportunity', '/moderation/opportunities/target'],
  ['add_member', '/moderation/organizations/target'],
])('the history entry %s opens %s', async (type, expectedPath) => {
  const { server, getPathname } = await openModeration({
    reviews: [buildReview({ id: 'target', status: 'live' })],
    organizations: [buildModeratedOrganization({ id: 'target' })],
  });
  const items = [buildHistoryEntry({ type, targetId: 'target', targetName: 'Target name' })];
  server.addRoutes([defineRoute('GET', '/moderation/history', () => ({ items }))]);
  await pressEnabledButton('More tools');
  await pressEnabledButton('History');

  await pressEnabledButton(/Target name/);

  await waitFor(() => expect(getPathname()).toBe(expectedPath));
});

test('an organization is verified after a confirmation', async () => {
  await openModeration({ organizations: [buildModeratedOrganization()] });
  fireEvent.press(await screen.findByRole('tab', { name: 'Organizations' }));
  await pressEnabledButton('Coast Trust');

  fireEvent.press(await screen.findByRole('switch', { name: 'Verified badge' }));
  await pressEnabledButton('Verify');

  expect(
    await screen.findByRole('switch', { name: 'Verified badge', checked: true }),
  ).toBeVisible();
});
