import { getHostName } from '@/utils/links';

const URL_SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:(?!\d)/i;
const PLATFORM_NAMES: Record<string, string> = {
  'facebook.com': 'Facebook',
  'github.com': 'GitHub',
  'instagram.com': 'Instagram',
  'linkedin.com': 'LinkedIn',
  'tiktok.com': 'TikTok',
  'twitter.com': 'X',
  'x.com': 'X',
  'youtube.com': 'YouTube',
};

export function addMissingScheme(text: string): string {
  return URL_SCHEME_PATTERN.test(text) ? text : `https://${text}`;
}

/** Names a link's platform from its host, so that a link cannot claim to be another site. */
export function findPlatformName(url: string): string | undefined {
  const host = getHostName(url) ?? '';
  return Object.entries(PLATFORM_NAMES).find(([domain]) => `.${host}`.endsWith(`.${domain}`))?.[1];
}

export function shortenUrl(url: string): string {
  return url.replace(/^https:\/\/(www\.)?/, '').replace(/\/$/, '');
}
