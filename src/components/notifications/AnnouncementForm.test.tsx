import { fireEvent, screen } from '@testing-library/react-native';

import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createFailingRoute } from '@tests/support/createFailingRoute';
import { renderApp } from '@tests/support/renderApp';

const PATH = '/moderation/announcements';
const ANNOUNCEMENT = { title: 'Exam dates', body: 'The dates are published.' };

async function reviewAnnouncement({ title, body }) {
  const routes = [
    ...createAuthRoutes({ id: 'user-1', role: 'moderator' }),
    ...createOpportunityRoutes([]),
  ];
  const app = await renderApp({ url: '/moderation/announcement', signedInAs: 'user-1', routes });
  fireEvent.changeText(await screen.findByLabelText(/^Title/), title);
  fireEvent.changeText(screen.getByLabelText(/^Message/), body);
  fireEvent.press(screen.getByRole('button', { name: 'Review and send' }));
  return app;
}

function listSentBodies(server) {
  return server.requests.filter(({ pathname }) => pathname === PATH).map(({ body }) => body);
}

test('a short message shows its limit', async () => {
  await reviewAnnouncement({ ...ANNOUNCEMENT, body: 'Short' });

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test('nothing is sent before the confirmation', async () => {
  const { server } = await reviewAnnouncement(ANNOUNCEMENT);

  await screen.findByText('Send to every user?');

  expect(listSentBodies(server)).toEqual([]);
});

test('confirming sends the announcement', async () => {
  const { server } = await reviewAnnouncement(ANNOUNCEMENT);

  fireEvent.press(await screen.findByRole('button', { name: 'Send now' }));
  await screen.findByText('Announcement sent');

  expect(listSentBodies(server)).toEqual([ANNOUNCEMENT]);
});

test('a refusal keeps the text', async () => {
  const { server } = await reviewAnnouncement(ANNOUNCEMENT);
  server.addRoutes([createFailingRoute('POST', PATH, 409, 'duplicate_announcement')]);

  fireEvent.press(await screen.findByRole('button', { name: 'Send now' }));
  await screen.findByText(/already sent/);

  expect(screen.getByDisplayValue(ANNOUNCEMENT.body)).toBeOnTheScreen();
});
