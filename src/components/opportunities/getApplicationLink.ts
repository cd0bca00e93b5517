import type { OpportunityDetail } from '@/api/generated';
import { extractContactLinks, type ContactLink } from '@/utils/contactLinks';

/** The apply URL, or else the first phone number, address or link in the contact text. */
export function getApplicationLink({
  applyUrl,
  contact,
}: Pick<OpportunityDetail, 'applyUrl' | 'contact'>): ContactLink | undefined {
  if (applyUrl) return { type: 'web', label: applyUrl, url: applyUrl };
  return extractContactLinks(contact ?? '')[0];
}
