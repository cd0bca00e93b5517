import {
  EligibilityCriteriaInputSchema,
  OpportunityCreateSchema,
  ParseRequestSchema,
} from '@/api/generated/schemas.gen';

const { properties } = OpportunityCreateSchema;

export const TEXT_LIMITS = {
  title: properties.title,
  description: properties.description,
  eligibility: properties.eligibility,
  benefits: properties.benefits,
  howToApply: properties.howToApply,
  applyUrl: properties.applyUrl.anyOf[0],
  contact: properties.contact.anyOf[0],
} satisfies Record<string, { minLength?: number; maxLength: number }>;

export type TextFieldName = keyof typeof TEXT_LIMITS;

export const MAX_TAG_COUNT = properties.tags.maxItems;
export const MAX_TAG_LENGTH = properties.tags.items.maxLength;
export const AGE_LIMITS = EligibilityCriteriaInputSchema.properties.minAge.anyOf[0];
export const MAX_POST_LENGTH = ParseRequestSchema.properties.text.maxLength;
