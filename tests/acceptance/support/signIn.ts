import { randomUUID } from 'node:crypto';

import { completeLogin } from '@dev/signInProvider/completeLogin';

import { backend, callApi } from './backend';

export function createSubject() {
  return `user-${randomUUID()}`;
}

/** Signs in through the dev provider as a seeded subject or, by default, as a new user. */
export async function signIn(subject = createSubject()) {
  const grant = await completeLogin({ issuerUrl: backend.issuerUrl, subject });
  const { token, user } = await callApi(null, 'POST', '/auth/session', grant);
  return { token, userId: user.id, subject };
}

/** An AuthBrowser that completes the dev provider's login as `subject`. */
export function createHttpAuthBrowser(subject) {
  return { authorize: () => completeLogin({ issuerUrl: backend.issuerUrl, subject }) };
}
