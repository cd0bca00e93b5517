import { z } from 'zod';

const privateHostPattern =
  /^(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/** Validates EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const result = z.url({ protocol: /^https?$/ }).safeParse(value);
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an absolute https URL, got "${value ?? ''}"`);
  }

  const { protocol, hostname } = new URL(result.data);
  if (protocol !== 'https:' && !privateHostPattern.test(hostname)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must use https unless its host is loopback or private, got "${value}"`,
    );
  }
  return result.data.replace(/\/+$/, '');
}
