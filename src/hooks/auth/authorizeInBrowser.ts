import { getAuthConfig } from '@/api/generated';
import { getActiveLanguage } from '@/locales';
import type { AuthBrowser, AuthorizationGrant } from '@/services/authBrowser';

/** Opens the provider's login page. Resolves to null when the user cancels. */
export async function authorizeInBrowser(
  authBrowser: AuthBrowser,
  extraParams: Record<string, string> = {},
): Promise<AuthorizationGrant | null> {
  const { data: config } = await getAuthConfig();
  // Families share phones, so the browser's remembered login is never used.
  return authBrowser.authorize({
    ...config,
    extraParams: { prompt: 'login', ui_locales: getActiveLanguage(), ...extraParams },
  });
}
