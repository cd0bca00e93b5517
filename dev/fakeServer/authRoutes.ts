import type * as Api from '@/api/generated';

import { defineRoute, type FakeRoute } from './defineRoute';

export function createAuthRoutes(overrides: Partial<Api.Account> = {}): FakeRoute[] {
  const account: Api.Account = {
    id: 'user-1',
    role: 'user',
    hasPin: false,
    hasAcceptedPostingRules: false,
    isPostingSuspended: false,
    ...overrides,
  };

  return [
    defineRoute<Api.GetAuthConfigData, Api.AuthConfig>('GET', '/auth/config', () => ({
      authorizationEndpoint: 'https://login.example.org/authorize',
      clientId: 'dareecha-app',
    })),
    defineRoute<Api.CreateSessionData, Api.CreatedSession>('POST', '/auth/session', () => ({
      token: `token-${account.id}`,
      revocationToken: `revocation-${account.id}`,
      user: account,
    })),
    defineRoute<Api.DeleteSessionData, void>('DELETE', '/auth/session', () => undefined),
    defineRoute<Api.RevokeSessionByTokenData, void>(
      'POST',
      '/auth/session/revoke',
      () => undefined,
    ),
    defineRoute<Api.GetMeData, Api.Account>('GET', '/me', () => ({ ...account })),
    defineRoute<Api.DeleteMeData, void>('DELETE', '/me', () => undefined),
    defineRoute<Api.SetPinData, Api.PinGrant>('PUT', '/me/pin', () => {
      account.hasPin = true;
      return { pinToken: 'new-pin-token' };
    }),
    defineRoute<Api.VerifyPinData, Api.PinGrant>('POST', '/me/pin/verify', () => ({
      pinToken: 'pin-token',
    })),
    defineRoute<Api.ResetPinData, Api.PinGrant>('POST', '/me/pin/reset', () => ({
      pinToken: 'reset-pin-token',
    })),
    defineRoute<Api.GetAboutData, Api.About>('GET', '/about', () => ({
      supportContact: 'help@example.org',
    })),
  ];
}
