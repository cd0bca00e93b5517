import { z } from 'zod';

import { OpportunityRejectionSchema } from '@/api/generated/schemas.gen';
import { i18n } from '@/locales';

export const MAX_REASON_LENGTH = OpportunityRejectionSchema.properties.reason.maxLength;

/** A trimmed text. It is optional unless `requiredMessage` is given. */
export function createTextSchema(limit: number, requiredMessage?: string): z.ZodString {
  const schema = z.string().trim().max(limit, i18n.t('errors:fieldErrors.too_long', { limit }));
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
