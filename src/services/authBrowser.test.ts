import { openAuthSessionAsync } from 'expo-web-browser';

import { authBrowser } from './authBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `dareecha://${path}` }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array) => require('node:crypto').getRandomValues(array),
  digestStringAsync: async (_algorithm, text) =>
    require('node:crypto').createHash('sha256').update(text).digest('base64'),
}));

const request = {
  authorizationEndpoint: 'https://id.example.org/auth',
  clientId: 'dareecha-app',
  extraParams: { prompt: 'login' },
};

function redirectWith(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${query}&state=${new URL(url).searchParams.get('state')}`,
  }));
}

test('returns the code with its verifier and redirect URI', async () => {
  redirectWith('code=abc');

  expect(await authBrowser.authorize(request)).toEqual({
    code: 'abc',
    codeVerifier: expect.stringMatching(/^\w{43,128}$/),
    redirectUri: 'dareecha://auth/callback',
  });
});

test('sends a PKCE challenge and the extra parameters', async () => {
  redirectWith('code=abc');

  await authBrowser.authorize(request);

  const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    code_challenge_method: 'S256',
    prompt: 'login',
    scope: 'openid',
  });
});

test('returns null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await authBrowser.authorize(request)).toBeNull();
});

test('rejects when the provider returns an error', async () => {
  redirectWith('error=server_error');

  await expect(authBrowser.authorize(request)).rejects.toMatchObject({ code: 'server_error' });
});
