import { act, screen } from '@testing-library/react-native';
import { Linking as NativeLinking } from 'react-native';

import { pressButton } from '@tests/support/interactions';
import { renderProfileApp } from '@tests/support/renderProfileApp';

const REDIRECT_URL = 'dareecha://auth/callback?code=abc&state=xyz';
const SHARE_URLS = [
  'https://dareecha.example.org/p/7KQ4M2XD',
  'https://dareecha.example.org/p/7kq4m2xd?lang=ur',
  'dareecha://p/7KQ4M2XD',
];
const publicProfiles = [{ publicCode: '7KQ4M2XD', handle: 'sample', displayName: 'Sample Owner' }];

// The router's testing library replaces expo-linking, and only `requireMock` returns that object.
const ExpoLinking = jest.requireMock('expo-linking');

/** Without `url`, the router asks the system for the launch URL, as it does on a phone. */
function launchFromUrl(launchUrl) {
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(launchUrl);
  jest.spyOn(NativeLinking, 'getInitialURL').mockResolvedValue(launchUrl);
  return renderProfileApp({ url: null, publicProfiles });
}

async function receiveUrlInSettings(url) {
  const addEventListener = jest.spyOn(ExpoLinking, 'addEventListener');
  const app = await renderProfileApp({ url: '/settings', publicProfiles });
  await screen.findByRole('heading', { name: 'Settings' });
  const [, listener] = addEventListener.mock.lastCall;
  await act(() => listener({ url }));
  return app;
}

test.each(SHARE_URLS)('a launch from %s opens the public ID', async (url) => {
  await launchFromUrl(url);

  expect(await screen.findByText('Sample Owner')).toBeOnTheScreen();
});

test.each(SHARE_URLS)('%s opens the public ID in the running app', async (url) => {
  await receiveUrlInSettings(url);

  expect(await screen.findByText('Sample Owner')).toBeOnTheScreen();
});

test('Back from a launch link opens the feed', async () => {
  const { getPathname } = await launchFromUrl(SHARE_URLS[0]);

  await pressButton('Back');

  expect(getPathname()).toBe('/');
});

test('the sign-in redirect leaves the current screen open', async () => {
  const { getPathname } = await receiveUrlInSettings(REDIRECT_URL);

  expect(getPathname()).toBe('/settings');
});

test('a launch from the sign-in redirect opens the feed', async () => {
  await launchFromUrl(REDIRECT_URL);

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
});
