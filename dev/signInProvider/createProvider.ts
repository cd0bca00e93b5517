import { generateKeyPairSync, randomBytes } from 'node:crypto';
import Provider, { type Configuration } from 'oidc-provider';

import { clientId } from './testLogins';

const oneHourSeconds = 3600;

function createConfiguration(): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: clientId,
        token_endpoint_auth_method: 'none',
        redirect_uris: ['http://localhost/'],
        require_auth_time: true,
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomBytes(32).toString('hex')], long: { sameSite: 'lax' } },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, subject) => ({ accountId: subject, claims: () => ({ sub: subject }) }),
    clientBasedCORS: () => true,
    // The default error page loads a font from a third-party host.
    renderError: (context, error) => {
      context.body = error;
    },
    ttl: {
      AccessToken: oneHourSeconds,
      Grant: oneHourSeconds,
      IdToken: oneHourSeconds,
      Interaction: oneHourSeconds,
      Session: oneHourSeconds,
    },
  };
}

function isAppRedirectUri(redirectUri: string, issuerUrl: string): boolean {
  if (!URL.canParse(redirectUri)) return false;
  const { protocol, hostname } = new URL(redirectUri);
  const previewHostnames = ['localhost', '127.0.0.1', new URL(issuerUrl).hostname];
  return protocol === 'dareecha:' || (protocol === 'http:' && previewHostnames.includes(hostname));
}

export function createProvider(issuerUrl: string): Provider {
  const provider = new Provider(issuerUrl, createConfiguration());
  // The preview's port differs between runs, so its redirect URI cannot be registered in advance.
  provider.Client.prototype.redirectUriAllowed = (redirectUri): boolean =>
    isAppRedirectUri(redirectUri, issuerUrl);
  return provider;
}
