import { screen } from '@testing-library/react-native';

import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { buildSubmission } from '@tests/factories/submission';
import { createFailingRoute } from '@tests/support/createFailingRoute';
import { pressButton } from '@tests/support/interactions';
import { failRequests, goOffline, goOnline } from '@tests/support/network';
import { listRequests, renderSubmitForm, waitForRequests } from '@tests/support/renderSubmitForm';
import { addImage, fillSubmitForm, waitForDraft } from '@tests/support/submitForm';

const stalledUpload = defineRoute('POST', '/images', () => new Promise(() => {}));

async function renderFormWithImage(routes = []) {
  const app = await renderSubmitForm({ routes });
  await fillSubmitForm();
  await addImage();
  return app;
}

function failRoute(pathname) {
  return failRequests((url) => url.pathname === pathname, { isTimeout: true });
}

/** Leaves the form open after its image was uploaded and its submission timed out. */
async function sendUntilTimeout(routes = []) {
  await renderFormWithImage(routes);
  const restoreNetwork = failRoute('/opportunities');
  await pressButton('Send for review');
  await screen.findByRole('button', { name: 'Retry' });
  restoreNetwork();
}

test('an image that was added offline is sent with its draft after a restart', async () => {
  await goOffline();
  const app = await renderFormWithImage();
  await waitForDraft('cropped-1.png');
  await goOnline();

  await app.restart({ url: '/submit' });
  await pressButton('Continue draft');
  await pressButton('Send for review');

  const [request] = await waitForRequests('POST', '/opportunities');
  expect(request.body.imageId).toBe('image-1');
});

test('an upload that timed out can be retried', async () => {
  await renderFormWithImage();
  const restoreNetwork = failRoute('/images');
  await pressButton('Send for review');
  await screen.findByRole('button', { name: 'Retry' });
  restoreNetwork();

  await pressButton('Retry');

  const [request] = await waitForRequests('POST', '/opportunities');
  expect(request.body.imageId).toBe('image-1');
});

test('a retry of the submission does not repeat the upload', async () => {
  await sendUntilTimeout();

  await pressButton('Retry');

  await screen.findByText('My submissions');
  expect(listRequests('POST', '/images')).toHaveLength(1);
});

test('an upload that the server has deleted is repeated', async () => {
  const createRoute = defineRoute('POST', '/opportunities', () => {
    if (listRequests('POST', '/images').length > 1) return buildSubmission();
    const fieldErrors = [{ field: 'imageId', code: 'unknown_image', message: '' }];
    throw new FakeHttpError(422, 'invalid_input', { fieldErrors });
  });
  await sendUntilTimeout([createRoute]);

  await pressButton('Retry');

  expect(await screen.findByText('My submissions')).toBeOnTheScreen();
});

test('cancelling the upload sends nothing and keeps the image', async () => {
  await renderFormWithImage([stalledUpload]);
  await pressButton('Send for review');
  await screen.findByRole('progressbar', { name: /^Uploading/ });

  await pressButton('Cancel upload');

  await screen.findByRole('button', { name: 'Send for review', busy: false });
  expect(screen.getByRole('button', { name: 'Change image' })).toBeOnTheScreen();
  expect(listRequests('POST', '/opportunities')).toEqual([]);
});

test('a refused upload is explained on the image field', async () => {
  const uploadRoute = createFailingRoute('POST', '/images', 429, 'upload_quota_exceeded');
  await renderFormWithImage([uploadRoute]);

  await pressButton('Send for review');

  expect(await screen.findByText(/today's limit for images/)).toBeOnTheScreen();
});

test('a missing file is explained on the image field', async () => {
  const { services } = await renderFormWithImage();
  services.imageStore.deleteImage('cropped-1.png');

  await pressButton('Send for review');

  expect(await screen.findByText(/This image couldn't be opened/)).toBeOnTheScreen();
});
