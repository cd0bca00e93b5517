import { getActiveLanguage, i18n } from '@/locales';

import { ApiError, type ApiFieldError } from './ApiError';

/** Translates the first of `keys` that exists in `namespace` and needs no absent `limit`. */
function findTranslation(
  namespace: string | undefined,
  keys: string[],
  limit: number | null = null,
): string | undefined {
  if (namespace === undefined) return undefined;
  const key = keys.find((candidate) => {
    const resource: unknown = i18n.getResource(getActiveLanguage(), namespace, candidate);
    return typeof resource === 'string' && (limit !== null || !resource.includes('{{limit}}'));
  });
  return key && i18n.t(`${namespace}:${key}`, { defaultValue: '', limit });
}

export function getFieldErrorMessage(fieldError: ApiFieldError, namespace?: string): string {
  const { field, code, message, limit } = fieldError;
  const keys = [`fieldErrors.${field}.${code}`, `fieldErrors.${code}`];
  return (
    findTranslation(namespace, keys, limit) ?? findTranslation('errors', keys, limit) ?? message
  );
}

/** Returns text for users. The top-level `message` of an API error is technical and never shown. */
export function getErrorMessage(error: unknown, namespace?: string): string {
  const unknownMessage = i18n.t('errors:unknown');
  if (!(error instanceof ApiError)) return unknownMessage;

  const codeKey = `errors.${error.code}`;
  const [fieldError] = error.fieldErrors;
  return (
    findTranslation(namespace, [codeKey]) ??
    (fieldError && getFieldErrorMessage(fieldError, namespace)) ??
    findTranslation('errors', [codeKey, `statuses.${error.status}`]) ??
    unknownMessage
  );
}
