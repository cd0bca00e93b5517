import type { OpportunityDetail, OrganizationReference } from '@/api/generated';

export type OrganizationIdentity = Pick<OrganizationReference, 'name' | 'verified' | 'logoUrl'>;

type PublicationField = 'id' | 'region' | 'approvedAt' | 'revision' | 'criteria';
type OptionalField = 'availability' | 'thumbnailUrl';

/** What the detail body shows: a published opportunity, a draft or a pending submission. */
export interface OpportunityContent
  extends
    Omit<OpportunityDetail, PublicationField | OptionalField | 'organization'>,
    Partial<Pick<OpportunityDetail, OptionalField>> {
  organization: OrganizationIdentity | null;
}
