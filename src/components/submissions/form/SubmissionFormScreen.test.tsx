import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/utils/dates';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { buildOpportunity } from '@tests/factories/opportunity';
import { buildMyOrganization } from '@tests/factories/organization';
import { createFailingRoute } from '@tests/support/createFailingRoute';
import { pressButton, typeText } from '@tests/support/interactions';
import { failRequests } from '@tests/support/network';
import { listRequests, renderSubmitForm, waitForRequests } from '@tests/support/renderSubmitForm';
import { fillSubmitForm, waitForDraft } from '@tests/support/submitForm';

function refuseSubmission(status, code, body = {}) {
  return createFailingRoute('POST', '/opportunities', status, code, body);
}

async function sendFilledForm(options) {
  const app = await renderSubmitForm(options);
  await fillSubmitForm();
  await pressButton('Send for review');
  return app;
}

test('a visitor is asked to sign in', async () => {
  await renderSubmitForm({ signedInAs: undefined });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a suspended account is told instead of shown the form', async () => {
  await renderSubmitForm({ account: { isPostingSuspended: true } });

  expect(await screen.findByText("You can't post right now")).toBeOnTheScreen();
});

test('the error for a short title suggests adding the employer', async () => {
  await renderSubmitForm();
  await typeText('Title', 'LDC');

  await pressButton('Send for review');

  expect(
    await screen.findByText(/at least 5 characters. Try adding the employer/),
  ).toBeOnTheScreen();
});

test('typing a contact clears the missing-link error', async () => {
  await renderSubmitForm();
  await pressButton('Send for review');
  await screen.findByText('Add a link to apply, or a contact.');

  await typeText('Contact', '0300 1234567');

  await waitFor(() => expect(screen.queryByText('Add a link to apply, or a contact.')).toBeNull());
});

test('a first submission is blocked until the posting rules are accepted', async () => {
  await sendFilledForm({ account: { hasAcceptedPostingRules: false } });

  expect(await screen.findByText(/Accept the posting rules to send/)).toBeOnTheScreen();
  expect(listRequests('POST', '/opportunities')).toEqual([]);
});

test('a first submission asks for notification permission', async () => {
  const { services } = await renderSubmitForm({ account: { hasAcceptedPostingRules: false } });
  await fillSubmitForm();
  fireEvent.press(screen.getByRole('checkbox', { name: /rules/ }));

  await pressButton('Send for review');

  await waitFor(() => expect(services.localNotifications.permission).toBe('granted'));
});

test('the preview shows the completed link before the rules are accepted', async () => {
  await renderSubmitForm({ account: { hasAcceptedPostingRules: false } });
  await fillSubmitForm();

  await pressButton('Preview');

  expect(await screen.findByText(/https:\/\/www.example.org\/apply/)).toBeOnTheScreen();
});

test('only approved organizations can be chosen', async () => {
  const myOrganizations = [
    buildMyOrganization({ id: 'approved-id', name: 'Makran Youth Forum', status: 'approved' }),
    buildMyOrganization({ id: 'pending-id', name: 'Requested Society', status: 'pending' }),
  ];
  await renderSubmitForm({ myOrganizations });
  await fillSubmitForm();

  await pressButton('Post as');
  expect(screen.queryByText('Requested Society')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: 'Makran Youth Forum' }));
  await pressButton('Send for review');

  const [request] = await waitForRequests('POST', '/opportunities');
  expect(request.body.organizationId).toBe('approved-id');
});

test.each([
  ['Job', true],
  ['Scholarship', false],
])('criteria for a %s start with hasOtherRequirements %p', async (category, expectedValue) => {
  await renderSubmitForm();
  await fillSubmitForm();
  fireEvent.press(screen.getByRole('radio', { name: category }));

  fireEvent.press(screen.getByRole('switch', { name: /^Add criteria/ }));
  await pressButton('Send for review');

  const [request] = await waitForRequests('POST', '/opportunities');
  expect(request.body.criteria.hasOtherRequirements).toBe(expectedValue);
});

test('criteria that were added before choosing Job get other requirements', async () => {
  await renderSubmitForm();
  fireEvent.press(await screen.findByRole('switch', { name: /^Add criteria/ }));

  await fillSubmitForm();
  await pressButton('Send for review');

  const [request] = await waitForRequests('POST', '/opportunities');
  expect(request.body.criteria.hasOtherRequirements).toBe(true);
});

test('a server field error appears on its field', async () => {
  const fieldErrors = [{ field: 'imageId', code: 'unknown_image', message: '' }];
  await sendFilledForm({ routes: [refuseSubmission(422, 'invalid_input', { fieldErrors })] });

  expect(await screen.findByText(/This image is no longer available/)).toBeOnTheScreen();
});

test('the daily limit is explained', async () => {
  await sendFilledForm({ routes: [refuseSubmission(429, 'submission_quota_exceeded')] });

  expect(await screen.findByText(/You've sent 10 posts today/)).toBeOnTheScreen();
});

test('a retry after a timeout and a restart sends the same Idempotency-Key', async () => {
  let firstKey;
  const restoreNetwork = failRequests(
    (url, { method, headers }) => {
      const isSubmission = method === 'post' && url.pathname === '/opportunities';
      if (isSubmission) firstKey = headers.get('Idempotency-Key');
      return isSubmission;
    },
    { isTimeout: true },
  );
  const app = await sendFilledForm();
  await screen.findByRole('button', { name: 'Retry' });
  // The deadline is filled last. An earlier, incomplete draft already has the key.
  await waitForDraft(addDays(getToday(), 10));
  restoreNetwork();

  await app.restart({ url: '/submit' });
  await pressButton('Continue draft');
  await pressButton('Send for review');

  const [request] = await waitForRequests('POST', '/opportunities');
  expect(request.headers['idempotency-key']).toBe(firstKey);
});

test('a key that the server reports as used is replaced', async () => {
  await sendFilledForm({ routes: [refuseSubmission(409, 'idempotency_key_reused')] });
  await screen.findByText(/Your earlier version was already received/);

  await pressButton('Send for review');

  const [first, second] = await waitForRequests('POST', '/opportunities', 2);
  expect(second.headers['idempotency-key']).not.toBe(first.headers['idempotency-key']);
});

describe('a similar open listing', () => {
  const routes = [
    defineRoute('POST', '/opportunities/similar', () => ({
      items: [buildOpportunity({ title: 'Solar Course in Turbat' })],
      nextCursor: null,
    })),
  ];

  test('is shown before anything is sent', async () => {
    await sendFilledForm({ routes });

    expect(await screen.findByText('Solar Course in Turbat')).toBeOnTheScreen();
    expect(listRequests('POST', '/opportunities')).toEqual([]);
  });

  test('does not prevent sending', async () => {
    await sendFilledForm({ routes });

    await pressButton('Mine is different, send it');

    expect(
      await screen.findByRole('button', { name: /^Solar Installation Course, Pending/ }),
    ).toBeOnTheScreen();
  });
});
