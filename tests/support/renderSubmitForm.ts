import { waitFor } from '@testing-library/react-native';

import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createOrganizationRoutes } from '@dev/fakeServer/organizationRoutes';
import { createSubmissionRoutes } from '@dev/fakeServer/submissionRoutes';

import { getFakeServer } from './network';
import { renderApp } from './renderApp';

/** Renders the app signed in, with `submissions` on the fake server. */
export function renderSubmitForm({
  submissions = [],
  myOrganizations = [],
  account = {},
  routes = [],
  ...options
} = {}) {
  return renderApp({
    url: '/submit',
    signedInAs: 'user-1',
    routes: [
      ...createAuthRoutes({ id: 'user-1', hasAcceptedPostingRules: true, ...account }),
      ...createOpportunityRoutes(),
      ...createOrganizationRoutes({ myOrganizations }),
      ...createSubmissionRoutes(submissions),
      ...routes,
    ],
    ...options,
  });
}

export function listRequests(method, pathname) {
  return getFakeServer().requests.filter(
    (request) => request.method === method && request.pathname === pathname,
  );
}

/** Resolves to the matching requests once there are `count` of them. */
export async function waitForRequests(method, pathname, count = 1) {
  await waitFor(() => expect(listRequests(method, pathname)).toHaveLength(count));
  return listRequests(method, pathname);
}
