import { renderApp } from '@tests/support/renderApp';

import { backend } from './backend';
import { createHttpAuthBrowser, createSubject } from './signIn';

/** `renderApp` against the real server. The app's sign-in button signs in as `subject`. */
export function launchApp({ subject, services, ...options } = {}) {
  const authBrowser = createHttpAuthBrowser(
    subject ?? options.signedInAs?.subject ?? createSubject(),
  );
  return renderApp({ ...options, services: { apiUrl: backend.apiUrl, authBrowser, ...services } });
}
