import { createHash, randomBytes } from 'node:crypto';
import { request, type IncomingMessage } from 'node:http';

import { clientId } from './testLogins';

interface LoginOptions {
  issuerUrl: string;
  subject: string;
}

interface AuthorizationCode {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

const redirectUri = 'dareecha://sign-in';

/** Sends one request, adds the response's cookies to `cookies`, and returns its redirect target. */
async function getRedirectUrl(url: string, cookies: string[], form?: string): Promise<string> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const method = form === undefined ? 'GET' : 'POST';
    const headers = { Cookie: cookies.join('; '), Connection: 'close' };
    request(url, { method, headers }, resolve).on('error', reject).end(form);
  });
  response.resume();

  const { location, 'set-cookie': newCookies = [] } = response.headers;
  if (!location) throw new Error(`expected a redirect from ${url}, got ${response.statusCode}`);
  cookies.push(...newCookies.map((cookie) => cookie.replace(/;.*/, '')));
  return location.startsWith('/') ? new URL(url).origin + location : location;
}

/** Runs the authorization code flow without a browser. The result is the body of `POST /auth/session`. */
export async function completeLogin({
  issuerUrl,
  subject,
}: LoginOptions): Promise<AuthorizationCode> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    scope: 'openid',
    prompt: 'login',
    max_age: '0',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });

  const cookies: string[] = [];
  const loginPageUrl = await getRedirectUrl(`${issuerUrl}/auth?${query.toString()}`, cookies);
  const form = new URLSearchParams({ subject }).toString();
  const resumeUrl = await getRedirectUrl(loginPageUrl, cookies, form);
  const callbackUrl = await getRedirectUrl(resumeUrl, cookies);

  const code = new URL(callbackUrl).searchParams.get('code');
  if (!code) throw new Error(`callback URL has no code parameter: ${callbackUrl}`);
  return { code, codeVerifier, redirectUri };
}
