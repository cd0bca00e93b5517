import { normalizeSearchText } from './normalizeSearchText';

export const PUBLIC_CODE_LENGTH = 8;

const PUBLIC_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${PUBLIC_CODE_LENGTH}}$`);
const SHARE_LINK_PATTERN = /(?:^|\s)(\S+)\/p\/([a-z0-9]+)\/?(?![a-z0-9/])/;
/** Includes the Latin and Urdu full stops that end up in a code or link copied from a message. */
const SEPARATOR_PATTERN = /[\s.,\u06D4-]/g;
const APP_LINK_ORIGIN = 'dareecha:/';

/** Reads a code typed in any letter case, with or without separators. */
export function parsePublicCode(text: string): string | null {
  const code = normalizeSearchText(text).replace(SEPARATOR_PATTERN, '').toUpperCase();
  return PUBLIC_CODE_PATTERN.test(code) ? code : null;
}

/** Returns the code of a share link in `text`, if the link points to `apiUrl` or to the app. */
export function parseShareLink(text: string, apiUrl: string): string | null {
  const [, origin, code = ''] = SHARE_LINK_PATTERN.exec(normalizeSearchText(text)) ?? [];
  const isOwnLink = origin === apiUrl.toLowerCase() || origin === APP_LINK_ORIGIN;
  return isOwnLink ? parsePublicCode(code) : null;
}

export function splitPublicCode(code: string): [string, string] {
  return [code.slice(0, PUBLIC_CODE_LENGTH / 2), code.slice(PUBLIC_CODE_LENGTH / 2)];
}
