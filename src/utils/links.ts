const GOVERNMENT_HOST_PATTERN = /(^|\.)go[vb]\.pk\.?$/;

/** Returns the host that `url` opens, without `www.`, or null if `url` is malformed. */
export function getHostName(url: string): string | null {
  try {
    return new URL(url).hostname.toLowerCase().replace(/^www\./, '') || null;
  } catch {
    return null;
  }
}

export function isGovernmentUrl(url: string): boolean {
  return GOVERNMENT_HOST_PATTERN.test(getHostName(url) ?? '');
}
