import { screen } from '@testing-library/react-native';

import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { buildSubmission } from '@tests/factories/submission';
import { pressButton } from '@tests/support/interactions';
import { listRequests, renderSubmitForm, waitForRequests } from '@tests/support/renderSubmitForm';

const editUrl = '/submit?editId=submission-1';
const editPath = '/opportunities/submission-1';

test('an edit sends the stored content and its version', async () => {
  const submission = buildSubmission({ version: 4, startDate: '2099-01-01', tags: ['solar'] });
  await renderSubmitForm({ url: editUrl, submissions: [submission] });

  await pressButton('Send for review');

  const [request] = await waitForRequests('PATCH', editPath);
  expect(request.body).toMatchObject({ version: 4, startDate: '2099-01-01', tags: ['solar'] });
});

test('an edit of a live listing is sent only after a warning', async () => {
  await renderSubmitForm({ url: editUrl, submissions: [buildSubmission({ status: 'live' })] });

  await pressButton('Send for review');
  await screen.findByText('Send it back to review?');
  expect(listRequests('PATCH', editPath)).toEqual([]);

  await pressButton('Send changes');
  await waitForRequests('PATCH', editPath);
});

test('a stale edit can be sent over the newer version', async () => {
  const submission = buildSubmission();
  const updateRoute = defineRoute('PATCH', '/opportunities/{id}', ({ body }) => {
    if (body.version !== submission.version) throw new FakeHttpError(409, 'stale_version');
    return submission;
  });
  await renderSubmitForm({ url: editUrl, submissions: [submission], routes: [updateRoute] });
  await screen.findByLabelText('Title');
  submission.version = 2;

  await pressButton('Send for review');
  await pressButton('Send my version');

  const requests = await waitForRequests('PATCH', editPath, 2);
  expect(requests.map(({ body }) => body.version)).toEqual([1, 2]);
});

test('a withdrawn submission cannot be edited', async () => {
  const submission = buildSubmission({ status: 'withdrawn', canEdit: false });
  await renderSubmitForm({ url: editUrl, submissions: [submission] });

  expect(await screen.findByText("This post can't be edited")).toBeOnTheScreen();
});

test('posting an expired listing again keeps its text and asks for a deadline', async () => {
  const submission = buildSubmission({ status: 'archived', deadline: '2020-01-01' });
  await renderSubmitForm({ url: '/submit?copyId=submission-1', submissions: [submission] });

  await pressButton('Send for review');

  expect(await screen.findByText('Choose the last day to apply.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Field Officer');
});
