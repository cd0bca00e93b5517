import type { AuthBrowser, AuthorizationGrant, AuthorizationRequest } from '@/services/authBrowser';

export interface FakeAuthBrowser extends AuthBrowser {
  /** The outcome of `authorize`: a grant, null for a cancellation, or an error to reject with. */
  result: AuthorizationGrant | null | Error;
  requests: AuthorizationRequest[];
}

export function createFakeAuthBrowser(): FakeAuthBrowser {
  const fake: FakeAuthBrowser = {
    result: { code: 'code', codeVerifier: 'verifier', redirectUri: 'dareecha://auth/callback' },
    requests: [],
    async authorize(request) {
      fake.requests.push(request);
      if (fake.result instanceof Error) throw fake.result;
      return fake.result;
    },
  };
  return fake;
}
