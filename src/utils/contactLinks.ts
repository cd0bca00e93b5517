import { getHostName } from './links';
import { normalizeSearchText } from './normalizeSearchText';
import { DEFAULT_PHONE_COUNTRY, normalizePhoneNumber } from './phoneNumbers';

export interface ContactLink {
  type: 'phone' | 'email' | 'web';
  /** The number, address or link as it was written. */
  label: string;
  url: string;
}

// Printable ASCII without brackets, quotes and list separators.
const URL_CHARACTER = String.raw`[\w!#$%&*+./:=?@~-]`;
const EMAIL = String.raw`[\w.+-]+@(?:[a-z\d-]+\.)+[a-z]{2,}`;
const PREFIXED_URL = String.raw`(?:https?://|www\.)${URL_CHARACTER}+`;
const BARE_URL = String.raw`(?:[a-z\d-]+\.)+(?:com|org|net|edu|info|pk|me|io|ly|gle)\b(?:/${URL_CHARACTER}*)?`;
const DIGIT = String.raw`[\d\u0660-\u0669\u06F0-\u06F9]`;
const DIGIT_RUN = String.raw`[+(]?${DIGIT}(?:[ \u00A0().-]{0,3}${DIGIT})+`;
const CONTACT_PATTERN = new RegExp(`(${EMAIL})|(${PREFIXED_URL}|${BARE_URL})|(${DIGIT_RUN})`, 'gi');
const PHONE_PREFIX_PATTERN = /^\(?(?:\+|0|92)/;
const MAX_PHONE_GROUP_COUNT = 6;

function parseWebLink(text: string): ContactLink[] {
  const label = text.replace(/[.:!?]+$/, '');
  const url = /^https?:/i.test(label) ? label : `https://${label}`;
  return getHostName(url) ? [{ type: 'web', label, url }] : [];
}

function parsePhoneLink(label: string): ContactLink | null {
  const phone =
    PHONE_PREFIX_PATTERN.test(label) && normalizePhoneNumber(label, DEFAULT_PHONE_COUNTRY);
  return phone ? { type: 'phone', label, url: `tel:${phone}` } : null;
}

/** Only a space may separate two numbers, so each is the shortest valid run of digit groups. */
function parsePhoneLinks(digitGroups: string[]): ContactLink[] {
  if (digitGroups.length === 0) return [];
  for (let groupCount = 1; groupCount <= MAX_PHONE_GROUP_COUNT; groupCount += 1) {
    const link = parsePhoneLink(digitGroups.slice(0, groupCount).join(' '));
    if (link) return [link, ...parsePhoneLinks(digitGroups.slice(groupCount))];
  }
  return parsePhoneLinks(digitGroups.slice(1));
}

/** Returns each distinct phone number, e-mail address and link in `text`, in order. */
export function extractContactLinks(text: string): ContactLink[] {
  const links = [...text.matchAll(CONTACT_PATTERN)].flatMap(
    ([match, email, webLink]): ContactLink[] => {
      if (email) return [{ type: 'email', label: email, url: `mailto:${email}` }];
      if (webLink) return parseWebLink(webLink);
      return parsePhoneLinks(normalizeSearchText(match).split(/\s+/));
    },
  );
  return links.filter((link, index) => links.findIndex(({ url }) => url === link.url) === index);
}

/** Whether `text` says more than its `links` do, such as a name or office hours. */
export function hasContactNotes(text: string, links: ContactLink[]): boolean {
  const remainder = links.reduce((rest, { label }) => rest.replaceAll(label, ''), text);
  return /[^\s,;/|.،-]/.test(remainder);
}
