import { authRedirectPath } from '@/config/authRedirectPath';

/** Android also delivers the sign-in redirect as a deep link, which must not change the screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(authRedirectPath)) return path;
  return initial ? '/' : null;
}
