import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { defineRoute } from '@dev/fakeServer/defineRoute';
import { failRequests } from '@tests/support/network';
import { listRequests, renderSubmitForm, waitForRequests } from '@tests/support/renderSubmitForm';
import { fillSubmitForm, pressButton, typeText, waitForDraft } from '@tests/support/submitForm';

const stalledUpload = defineRoute('POST', '/images', () => new Promise(() => {}));

async function addImage() {
  await pressButton('Add an image');
  await pressButton('Use this image');
}

async function sendForm() {
  await pressButton('Send for review');
  const [request] = await waitForRequests('POST', '/opportunities');
  return request.body;
}

test('the crop is 16:9 and follows the chosen framing', async () => {
  const { services } = await renderSubmitForm();
  await pressButton('Add an image');

  await pressButton('Zoom in');
  await pressButton('Move frame up');
  await pressButton('Use this image');

  await screen.findByRole('button', { name: 'Change image' });
  expect(services.imagePicker.crops).toEqual([
    { originX: 400, originY: 280, width: 3200, height: 1800 },
  ]);
});

test('dragging the image down moves the crop to its top edge', async () => {
  const { services } = await renderSubmitForm();
  await pressButton('Add an image');

  fireGestureHandler(getByGestureTestId('crop-pan'), [
    { translationY: 0 },
    { translationY: 500 },
    { translationY: 1000 },
  ]);
  await pressButton('Use this image');

  expect(services.imagePicker.crops).toEqual([
    { originX: 0, originY: 0, width: 4000, height: 2250 },
  ]);
});

test('a removed image is not sent', async () => {
  await renderSubmitForm();
  await fillSubmitForm();
  await addImage();

  await pressButton('Remove image');

  expect((await sendForm()).imageId).toBeNull();
});

test('a failed upload can be repeated without picking again', async () => {
  await renderSubmitForm();
  await fillSubmitForm();
  const restoreNetwork = failRequests((url) => url.pathname === '/images', { isTimeout: true });
  await addImage();
  await screen.findByText(/the upload took too long/);
  restoreNetwork();

  await pressButton('Upload again');

  await screen.findByRole('button', { name: 'Change image' });
  expect((await sendForm()).imageId).toBe('image-1');
});

test('the form is not sent during an upload', async () => {
  await renderSubmitForm({ routes: [stalledUpload] });
  await fillSubmitForm();
  await addImage();
  await screen.findByRole('progressbar', { name: /^Uploading/ });

  await pressButton('Send for review');

  expect(await screen.findByText(/Your image is still uploading/)).toBeOnTheScreen();
  expect(listRequests('POST', '/opportunities')).toEqual([]);
});

test('cancelling an upload empties the field', async () => {
  await renderSubmitForm({ routes: [stalledUpload] });
  await addImage();

  await pressButton('Cancel upload');

  expect(await screen.findByRole('button', { name: 'Add an image' })).toBeOnTheScreen();
});

test('with photo permission denied the form says so and still submits', async () => {
  const { services } = await renderSubmitForm();
  services.imagePicker.pickResult = { status: 'denied' };
  await fillSubmitForm();

  await pressButton('Add an image');

  expect(await screen.findByText(/isn't allowed to see your photos/)).toBeOnTheScreen();
  expect((await sendForm()).imageId).toBeNull();
});

test('an image that was picked while the app was killed returns with the draft', async () => {
  const app = await renderSubmitForm();
  await typeText('Title', 'Half-written title');
  await waitForDraft('Half-written title');
  app.services.imagePicker.pendingImage = { uri: 'file:///photo.jpg', width: 800, height: 600 };

  await app.restart({ url: '/submit' });
  await pressButton('Continue draft');
  await pressButton('Use this image');

  expect(await screen.findByRole('button', { name: 'Change image' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half-written title');
});
