import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeText } from '@tests/support/interactions';
import { createTestServices } from '@tests/support/prepareLaunch';
import { renderProfileApp } from '@tests/support/renderProfileApp';

const publicProfiles = [{ publicCode: '7KQ4M2XD', handle: 'sample', displayName: 'Sample Owner' }];

function openScanScreen(options = {}) {
  return renderProfileApp({ url: '/scan', signedInAs: undefined, publicProfiles, ...options });
}

async function submitCode(text) {
  await typeText('Or type the code', text);
  await pressButton('Open ID');
}

test('a scanned share link opens the public ID', async () => {
  const { services } = await openScanScreen();

  fireEvent.changeText(await screen.findByTestId('qr-scanner'), `${services.apiUrl}/p/7KQ4M2XD`);

  expect(await screen.findByText('Sample Owner')).toBeOnTheScreen();
});

test('a foreign QR code is reported and not opened', async () => {
  const { services } = await openScanScreen();

  fireEvent.changeText(await screen.findByTestId('qr-scanner'), 'https://example.com/p/7KQ4M2XD');

  expect(await screen.findByText("That isn't a Dareecha ID")).toBeOnTheScreen();
  expect(services.linkOpener.openedUrls).toEqual([]);
});

test('a denied camera offers the system settings', async () => {
  const services = createTestServices();
  services.cameraPermission.permission = 'denied';
  await openScanScreen({ services });

  await pressButton('Open settings');

  expect(services.linkOpener.systemSettingsOpenCount).toBe(1);
});

test('a code typed in lower case opens the public ID', async () => {
  await openScanScreen();

  await submitCode('7kq4 m2xd');

  expect(await screen.findByText('Sample Owner')).toBeOnTheScreen();
});

test('a short code shows the expected length', async () => {
  await openScanScreen();

  await submitCode('7KQ4');

  expect(screen.getByText('An ID code has 8 letters and digits.')).toBeOnTheScreen();
});

test('an unknown code leads back to the typed text', async () => {
  await openScanScreen();
  await submitCode('AAAAAAAA');

  await pressButton('Try another code');

  expect(await screen.findByLabelText('Or type the code')).toHaveDisplayValue('AAAAAAAA');
});
