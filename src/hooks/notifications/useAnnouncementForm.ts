import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AnnouncementInput } from '@/api/generated';
import { AnnouncementInputSchema } from '@/api/generated/schemas.gen';

export const ANNOUNCEMENT_LIMITS = AnnouncementInputSchema.properties;

export function useAnnouncementForm(): UseFormReturn<AnnouncementInput> {
  const { t } = useTranslation('errors');

  function buildTextSchema(limits: { minLength: number; maxLength: number }): z.ZodString {
    return z
      .string()
      .trim()
      .min(1, t('fieldErrors.required'))
      .min(limits.minLength, t('fieldErrors.too_short', { limit: limits.minLength }))
      .max(limits.maxLength, t('fieldErrors.too_long', { limit: limits.maxLength }));
  }

  const schema = z.object({
    title: buildTextSchema(ANNOUNCEMENT_LIMITS.title),
    body: buildTextSchema(ANNOUNCEMENT_LIMITS.body),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues: { title: '', body: '' } });
}
