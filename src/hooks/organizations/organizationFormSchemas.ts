import { z } from 'zod';

import { getFieldErrorMessage } from '@/api/errorMessages';
import { OrganizationCreateSchema, OrganizationTypeSchema } from '@/api/generated/schemas.gen';
import { imageValueSchema } from '@/hooks/images/imageValue';

export const { name: NAME_LIMITS, description: DESCRIPTION_LIMITS } =
  OrganizationCreateSchema.properties;

/** Uses the server's codes, so that both sides share one translation. */
function translateError(field: string, code: string, limit?: number): { error: () => string } {
  return {
    error: () => getFieldErrorMessage({ field, code, limit, message: code }, 'organizations'),
  };
}

function buildTextSchema(
  field: string,
  { minLength, maxLength }: { minLength: number; maxLength: number },
): z.ZodString {
  // Array.from counts code points, as the server does.
  return z
    .string()
    .trim()
    .min(1, translateError(field, 'required'))
    .refine(
      (text) => Array.from(text).length >= minLength,
      translateError(field, 'too_short', minLength),
    )
    .refine(
      (text) => Array.from(text).length <= maxLength,
      translateError(field, 'too_long', maxLength),
    );
}

const descriptionSchema = buildTextSchema('description', DESCRIPTION_LIMITS);

export const requestFormSchema = z.object({
  name: buildTextSchema('name', NAME_LIMITS),
  type: z.enum(OrganizationTypeSchema.enum, translateError('type', 'required')),
  city: z.string().min(1, translateError('city', 'required')),
  description: descriptionSchema,
});

export const editFormSchema = z.object({
  description: descriptionSchema,
  logo: imageValueSchema.nullable(),
});
