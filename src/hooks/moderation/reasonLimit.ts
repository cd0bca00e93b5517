import { OpportunityRejectionSchema } from '@/api/generated/schemas.gen';

export const MAX_REASON_LENGTH = OpportunityRejectionSchema.properties.reason.maxLength;
