import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createNotificationRoutes } from '@dev/fakeServer/notificationRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { createSubmissionRoutes } from '@dev/fakeServer/submissionRoutes';

import { renderApp } from './renderApp';

/** The app, signed in, with every route that the ID screens call. */
export function renderProfileApp({ profile, publicProfiles, account, routes = [], ...options }) {
  return renderApp({
    signedInAs: 'user-1',
    routes: [
      ...createOpportunityRoutes([]),
      ...createAuthRoutes({ id: 'user-1', hasPin: Boolean(profile), ...account }),
      ...createSubmissionRoutes(),
      ...createNotificationRoutes(),
      ...createProfileRoutes({ profile, publicProfiles }),
      ...routes,
    ],
    ...options,
  });
}

export function listProfileSaves(server) {
  return server.requests.filter(
    ({ method, pathname }) => method === 'PUT' && pathname === '/me/profile',
  );
}
