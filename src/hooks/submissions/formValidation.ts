/** The rules that the phone can check before spending data. The server checks them all again. */
import type { ZodType } from 'zod';

import type { ApiFieldError } from '@/api/ApiError';
import { getFieldErrorMessage } from '@/api/errorMessages';
import { isOpen } from '@/utils/dates';

import { AGE_LIMITS, TEXT_LIMITS, type TextFieldName } from './formLimits';
import { draftSchema, type FormValues, type ValidFormValues } from './formValues';

/** Uses the server's codes, so that both sides share one translation. */
type Violation = Pick<ApiFieldError, 'field' | 'code' | 'limit'>;

const REQUIRED_CHOICES = ['category', 'city', 'mode', 'deadline'] as const;
const INSECURE_SCHEME = /^(?!https:)[a-z][a-z0-9+-]*:(?!\d)/i;

function findLengthViolations(values: FormValues): Violation[] {
  return (Object.keys(TEXT_LIMITS) as TextFieldName[]).flatMap((field): Violation[] => {
    const { minLength, maxLength } = { minLength: 0, ...TEXT_LIMITS[field] };
    // Code points, as the server counts them.
    const length = Array.from(values[field].trim()).length;
    if (length > maxLength) return [{ field, code: 'too_long', limit: maxLength }];
    if (length >= minLength) return [];
    return [{ field, code: length === 0 ? 'required' : 'too_short', limit: minLength }];
  });
}

function findDateViolations({ deadline, startDate, endDate }: FormValues): Violation[] {
  const violations: Violation[] = [];
  if (deadline && !isOpen(deadline))
    violations.push({ field: 'deadline', code: 'deadline_passed' });
  if (startDate && endDate && endDate < startDate)
    violations.push({ field: 'endDate', code: 'date_order' });
  return violations;
}

function findLinkViolations({ applyUrl, contact, category }: FormValues): Violation[] {
  const field = 'applyUrl';
  if (INSECURE_SCHEME.test(applyUrl.trim())) return [{ field, code: 'https_required' }];
  if (applyUrl.trim()) return [];
  if (category === 'government_program') return [{ field, code: 'official_link_required' }];
  return contact.trim() ? [] : [{ field, code: 'apply_url_or_contact_required' }];
}

function findAgeViolations({ criteria }: FormValues): Violation[] {
  const { minimum, maximum } = AGE_LIMITS;
  return (['minAge', 'maxAge'] as const).flatMap((name): Violation[] => {
    const field = `criteria.${name}`;
    const age = criteria?.[name] ?? null;
    if (age === null) return [];
    if (age < minimum) return [{ field, code: 'too_small', limit: minimum }];
    if (age > maximum) return [{ field, code: 'too_large', limit: maximum }];
    return age < (criteria?.minAge ?? minimum) ? [{ field, code: 'age_order' }] : [];
  });
}

export function findViolations(values: FormValues, needsPostingRules: boolean): Violation[] {
  const missingChoices = REQUIRED_CHOICES.filter((field) => values[field] === null);
  return [
    ...missingChoices.map((field) => ({ field, code: 'required' })),
    ...findLengthViolations(values),
    ...findDateViolations(values),
    ...findLinkViolations(values),
    ...findAgeViolations(values),
    ...(needsPostingRules && !values.acceptsPostingRules
      ? [{ field: 'acceptsPostingRules', code: 'posting_rules_required' }]
      : []),
  ];
}

export function buildFormSchema(needsPostingRules: boolean): ZodType<ValidFormValues, FormValues> {
  return draftSchema
    .superRefine((values, context) => {
      for (const violation of findViolations(values, needsPostingRules)) {
        context.addIssue({
          code: 'custom',
          path: violation.field.split('.'),
          message: getFieldErrorMessage({ ...violation, message: violation.code }, 'submit'),
        });
      }
    })
    .transform((values) => values as ValidFormValues);
}
