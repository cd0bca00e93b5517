import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';

import { clientId } from '../../dev/signInProvider/testLogins';
import { expect, test } from '../support/fixtures';
import { getStackUrls } from '../support/stackUrls';

const codeVerifier = 'v'.repeat(43);

function getRedirectUri() {
  return `${getStackUrls().apiUrl}/callback`;
}

function getAuthorizationUrl(redirectUri: string) {
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    scope: 'openid',
    prompt: 'login',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  return `${getStackUrls().issuerUrl}/auth?${query.toString()}`;
}

async function getIdTokenClaims(page: Page, loginLabel: string) {
  await page.goto(getAuthorizationUrl(getRedirectUri()));
  await page.getByRole('button', { name: loginLabel }).click();
  await page.waitForURL(/\/callback\?/);
  const response = await page.request.post(`${getStackUrls().issuerUrl}/token`, {
    form: {
      grant_type: 'authorization_code',
      client_id: clientId,
      code: String(new URL(page.url()).searchParams.get('code')),
      code_verifier: codeVerifier,
      redirect_uri: getRedirectUri(),
    },
  });
  const { id_token: idToken } = await response.json();
  return JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString());
}

test('a login issues an ID token with the subject and auth_time', async ({ page }) => {
  const claims = await getIdTokenClaims(page, 'Student');

  expect(claims).toMatchObject({ sub: 'student', auth_time: expect.any(Number) });
});

test('a second login in the same browser can use another account', async ({ page }) => {
  await getIdTokenClaims(page, 'Student');

  const claims = await getIdTokenClaims(page, 'Moderator');

  expect(claims.sub).toBe('moderator');
});

test('a redirect URI on another host is refused', async ({ request }) => {
  const url = getAuthorizationUrl('https://example.org/callback');

  const response = await request.get(url, { maxRedirects: 0 });

  expect(response.status()).toBe(400);
});

test('a login without a browser starts a session for the seeded user', async ({ app }) => {
  const user = await app.callApi('moderator', 'GET', '/me');

  expect(user).toMatchObject({ role: 'moderator', hasPin: true });
});
