import type { TFunction } from 'i18next';

/** The words that a screen reader speaks for OrganizationName. */
export function formatOrganizationLabel(
  organization: { name: string; verified: boolean } | null,
  t: TFunction<'opportunity'>,
): string {
  if (!organization) return t('communityPost');
  return organization.verified ? t('verifiedName', { name: organization.name }) : organization.name;
}
