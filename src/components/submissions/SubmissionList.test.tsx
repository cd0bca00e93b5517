import { fireEvent, screen } from '@testing-library/react-native';

import { buildSubmission } from '@tests/factories/submission';
import { pressButton } from '@tests/support/interactions';
import { goOffline } from '@tests/support/network';
import { renderSubmitForm, waitForRequests } from '@tests/support/renderSubmitForm';

function renderList(...submissions) {
  return renderSubmitForm({ url: '/submissions', submissions });
}

test('an empty list offers the form', async () => {
  const app = await renderList();

  await pressButton('Share an opportunity');

  expect(app.getPathname()).toBe('/submit');
});

test('a rejected submission shows its reason', async () => {
  await renderList(buildSubmission({ status: 'rejected', rejectReason: 'The link is broken.' }));

  expect(await screen.findByText('The link is broken.')).toBeOnTheScreen();
});

test("a standard reason is shown in the submitter's language", async () => {
  await renderList(
    buildSubmission({
      status: 'rejected',
      rejectReason: 'پہلے سے موجود',
      rejectReasonCode: 'duplicate',
    }),
  );

  expect(await screen.findByText('This opportunity is already on Dareecha.')).toBeOnTheScreen();
});

test('a tab shows only its statuses', async () => {
  await renderList(
    buildSubmission(),
    buildSubmission({ id: 'old', title: 'Old course', status: 'archived' }),
  );

  fireEvent.press(await screen.findByRole('tab', { name: 'Closed 1' }));

  expect(await screen.findByText('Old course')).toBeOnTheScreen();
  expect(screen.queryByText('Field Officer')).toBeNull();
});

test('a live listing past its deadline reads as closed', async () => {
  await renderList(buildSubmission({ status: 'live', deadline: '2020-01-01' }));

  expect(await screen.findByRole('button', { name: /^Field Officer, Closed/ })).toBeOnTheScreen();
});

test('a withdrawn submission can be posted again', async () => {
  const app = await renderList(buildSubmission());

  await pressButton('Withdraw');
  await pressButton('Withdraw it');
  await pressButton('Post again');

  expect(app.getSearchParams()).toEqual({ copyId: 'submission-1' });
});

test('a listing removed as fake cannot be posted again', async () => {
  await renderList(buildSubmission({ status: 'archived', archiveReason: 'fake', canEdit: false }));

  await screen.findByText('A moderator removed this post as fake.');

  expect(screen.queryByRole('button', { name: 'Post again' })).toBeNull();
});

test('withdrawing is blocked offline', async () => {
  await renderList(buildSubmission());
  await screen.findByText('Field Officer');
  await goOffline();

  await pressButton('Withdraw');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('a card opens the full submission', async () => {
  await renderList(buildSubmission());

  await pressButton(/^Field Officer, Pending/);

  expect(await screen.findByText(/Visit villages/)).toBeOnTheScreen();
});

test('organizationId lists the listings of that organization', async () => {
  await renderSubmitForm({ url: '/submissions?organizationId=organization-1' });

  const [request] = await waitForRequests('GET', '/me/submissions');

  expect(request.query.organizationId).toBe('organization-1');
});
