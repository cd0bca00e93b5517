import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { createModerationRoutes } from '@dev/fakeServer/moderationRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { buildReview } from '@tests/factories/moderation';
import { pressEnabledButton, typeReason } from '@tests/support/moderation';
import { goOffline } from '@tests/support/network';
import { renderApp } from '@tests/support/renderApp';

function renderModeration(reviews, url) {
  return renderApp({
    url,
    signedInAs: 'user-1',
    routes: [
      ...createAuthRoutes({ role: 'moderator' }),
      ...createOpportunityRoutes([]),
      ...createProfileRoutes(),
      ...createModerationRoutes({ reviews }),
    ],
  });
}

async function openFirstReview(reviews) {
  const app = await renderModeration(reviews, '/moderation');
  await pressEnabledButton(/^Field Officer/);
  await screen.findByRole('button', { name: 'Reject' });
  return app;
}

function failApproval(server, review, code, changes) {
  server.addRoutes([
    defineRoute('POST', '/moderation/opportunities/{id}/approve', () => {
      Object.assign(review, { version: 2, ...changes });
      throw new FakeHttpError(409, code);
    }),
  ]);
}

const listPosts = (server) => server.requests.filter(({ method }) => method === 'POST');

test('a review shows the link host, flags and changes', async () => {
  await openFirstReview([
    buildReview({
      approvedAt: new Date().toISOString(),
      flags: [{ code: 'personal_payment', matchedText: 'send Rs 500', duplicate: null }],
      changes: [{ field: 'city', previous: 'turbat', current: 'quetta' }],
    }),
  ]);

  expect(screen.getByText(/Link opens .?example\.org/)).toBeVisible();
  expect(screen.getByText('“send Rs 500”')).toBeVisible();
  expect(screen.getByLabelText('Before: Turbat')).toBeVisible();
});

test('approval opens the next item without downloading the queue again', async () => {
  const { server } = await openFirstReview([
    buildReview(),
    buildReview({ id: 'second', title: 'Second post' }),
  ]);

  await pressEnabledButton('Approve');

  expect(await screen.findByRole('heading', { name: 'Second post' })).toBeVisible();
  expect(
    server.requests.filter(
      ({ method, pathname }) => method === 'GET' && pathname === '/moderation/opportunities',
    ),
  ).toHaveLength(1);
});

test('a double tap on Approve sends one request', async () => {
  const { server } = await openFirstReview([buildReview()]);
  const button = await screen.findByRole('button', { name: 'Approve', disabled: false });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('The queue is clear');
  expect(listPosts(server)).toHaveLength(1);
});

test('approvals sync the feed once, when the review closes', async () => {
  const { server } = await openFirstReview([
    buildReview(),
    buildReview({ id: 'second', title: 'Second post' }),
  ]);
  const countSyncs = () =>
    server.requests.filter(({ pathname }) => pathname === '/sync/manifest').length;
  await waitFor(() => expect(countSyncs()).toBe(1));
  await pressEnabledButton('Approve');
  await screen.findByRole('heading', { name: 'Second post' });

  await pressEnabledButton('Approve');

  await screen.findByText('The queue is clear');
  await waitFor(() => expect(countSyncs()).toBe(2));
});

test('the item after the last of a page comes from the next page', async () => {
  const reviews = Array.from({ length: 21 }, (_, index) =>
    buildReview({ id: `id-${index}`, title: `Field Officer ${index}` }),
  );
  const { server } = await renderModeration(reviews, '/moderation/opportunities/id-19');
  await waitFor(() => expect(server.requests.some(({ query }) => query.cursor)).toBe(true));

  await pressEnabledButton('Approve');

  expect(await screen.findByRole('heading', { name: 'Field Officer 20' })).toBeVisible();
});

test('the last decision returns to the empty queue', async () => {
  await openFirstReview([buildReview()]);

  await pressEnabledButton('Approve');

  expect(await screen.findByText('The queue is clear')).toBeVisible();
});

test('a common reason is sent with its code and the version seen', async () => {
  const { server } = await openFirstReview([buildReview({ version: 3 })]);

  await pressEnabledButton('Reject');
  await pressEnabledButton('Duplicate');
  await pressEnabledButton('Reject post');

  await waitFor(() =>
    expect(listPosts(server)[0]?.body).toEqual({
      version: 3,
      reason: 'This opportunity is already on Dareecha.',
      reasonCode: 'duplicate',
    }),
  );
});

test('an edited common reason is sent without its code', async () => {
  const { server } = await openFirstReview([buildReview({ version: 3 })]);
  await pressEnabledButton('Reject');
  await pressEnabledButton('Duplicate');

  await typeReason('Already posted on Monday.');
  await pressEnabledButton('Reject post');

  await waitFor(() =>
    expect(listPosts(server)[0]?.body).toEqual({ version: 3, reason: 'Already posted on Monday.' }),
  );
});

test('a resubmission shows why it was rejected', async () => {
  await openFirstReview([buildReview({ previousRejectReason: 'Name the employer.' })]);

  expect(screen.getByText('Name the employer.')).toBeVisible();
});

test("the next item shows its submitter's current record", async () => {
  const second = buildReview({ id: 'second', title: 'Second post' });
  await openFirstReview([buildReview(), second]);
  second.submitter.approvedCount = 1;

  await pressEnabledButton('Approve');

  await screen.findByRole('heading', { name: 'Second post' });
  expect(await screen.findByText('1 approved, 2 rejected')).toBeVisible();
});

test('an item that another moderator has decided on leads to its successor', async () => {
  const reviews = ['First post', 'Field Officer', 'Decided post', 'Last post'].map((title) =>
    buildReview({ id: title.replace(' ', '-'), title }),
  );
  await openFirstReview(reviews);
  reviews[2].status = 'live';
  await pressEnabledButton('Approve');

  await pressEnabledButton('Next post');

  expect(await screen.findByRole('heading', { name: 'Last post' })).toBeVisible();
});

describe('a poster', () => {
  const openPosterReview = () =>
    openFirstReview([buildReview({ imageUrl: 'https://example.org/poster.jpg' })]);

  test('blocks approval when it fails to load', async () => {
    await openPosterReview();

    fireEvent(screen.getByTestId('review-poster'), 'error', { nativeEvent: {} });

    expect(screen.getByText("The poster didn't load")).toBeVisible();
    expect(screen.getByText('You can approve once the poster has loaded.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('allows approval once it has loaded', async () => {
    await openPosterReview();

    fireEvent(screen.getByTestId('review-poster'), 'load', {
      nativeEvent: { source: { width: 16, height: 9 } },
    });

    expect(await screen.findByRole('button', { name: 'Approve', disabled: false })).toBeVisible();
  });
});

test('a stale version shows the edited post with a warning', async () => {
  const review = buildReview();
  const { server } = await openFirstReview([review]);
  failApproval(server, review, 'stale_version', { title: 'Edited title' });

  await pressEnabledButton('Approve');

  expect(await screen.findByText('This post has just changed')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Edited title' })).toBeVisible();
});

test("another moderator's decision replaces the decision buttons", async () => {
  const review = buildReview();
  const { server } = await openFirstReview([review]);
  failApproval(server, review, 'already_decided', { status: 'rejected', rejectReason: 'Scam' });

  await pressEnabledButton('Approve');

  expect(await screen.findByText('This post has been rejected')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next post' })).toBeVisible();
});

test('a rejection while offline is blocked and keeps the reason', async () => {
  await openFirstReview([buildReview()]);
  await pressEnabledButton('Reject');
  await typeReason('Wrong city');
  await goOffline();

  await pressEnabledButton('Reject post');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Wrong city')).toBeVisible();
});
