import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton, typeText } from '@tests/support/interactions';
import { renderSubmitForm, waitForRequests } from '@tests/support/renderSubmitForm';
import { addImage, fillSubmitForm, waitForDraft } from '@tests/support/submitForm';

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

test('pressing Use this image twice crops once and returns to the form', async () => {
  const { services, getPathname } = await renderSubmitForm();
  let finishCrop;
  services.imagePicker.cropImage = jest.fn(() => new Promise((resolve) => (finishCrop = resolve)));
  await pressButton('Add an image');

  await pressButton('Use this image');
  await screen.findByRole('button', { name: 'Use this image', busy: true });
  await pressButton('Use this image');
  await act(async () => finishCrop('file:///cropped.jpg'));

  await screen.findByRole('button', { name: 'Change image' });
  expect(services.imagePicker.cropImage).toHaveBeenCalledTimes(1);
  expect(getPathname()).toBe('/submit');
});

test('an image that cannot be cropped is reported', async () => {
  const { services } = await renderSubmitForm();
  services.imagePicker.cropImage = () => Promise.reject(new Error('Decoding failed'));

  await pressButton('Add an image');
  await pressButton('Use this image');

  expect(await screen.findByText(/This image couldn't be opened/)).toBeOnTheScreen();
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
