import { z } from 'zod';

import { i18n } from '@/locales';

/** A trimmed text. It is optional unless `requiredMessage` is given. */
export function createTextSchema(limit: number, requiredMessage?: string): z.ZodString {
  const schema = z.string().trim().max(limit, i18n.t('errors:fieldErrors.too_long', { limit }));
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
