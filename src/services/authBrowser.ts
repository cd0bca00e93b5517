import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { authRedirectPath } from '@/config/authRedirectPath';

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  /** Additional query parameters, such as `prompt` and `max_age`. */
  extraParams?: Record<string, string>;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthBrowser {
  /**
   * Runs the authorization code flow with PKCE in the system browser. Resolves to null when the
   * user cancels, and rejects when the provider returns an error.
   */
  authorize(request: AuthorizationRequest): Promise<AuthorizationGrant | null>;
}

export const authBrowser: AuthBrowser = {
  async authorize({ authorizationEndpoint, clientId, extraParams }) {
    const redirectUri = makeRedirectUri({ path: authRedirectPath });
    const request = new AuthRequest({ clientId, redirectUri, scopes: ['openid'], extraParams });
    // Phones are shared, so on iOS the provider's cookies must not outlive the sign-in.
    const result = await request.promptAsync(
      { authorizationEndpoint },
      { preferEphemeralSession: true },
    );

    if (result.type !== 'success' && result.type !== 'error') return null;
    if (result.params.error === 'access_denied') return null;
    if (result.error) throw result.error;

    const { code } = result.params;
    if (!code || !request.codeVerifier) {
      throw new Error(`Authorization response from ${authorizationEndpoint} has no code`);
    }
    return { code, codeVerifier: request.codeVerifier, redirectUri };
  },
};
