import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from './ApiError';
import { getFieldErrorMessage } from './errorMessages';
import { type ErrorToastOptions, showErrorToast } from './showErrorToast';

interface FieldErrorOptions<TValues extends FieldValues> extends ErrorToastOptions {
  /** Maps a server field to its form field, where the names differ. */
  fieldNames?: Partial<Record<string, Path<TValues>>>;
}

/**
 * Shows the field errors of `error` on `form` and focuses the first. An error without a matching
 * form field becomes a toast. Returns the names of the fields that received an error.
 */
export function applyFieldErrors<TValues extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<TValues>, 'getValues' | 'setError'>,
  { fieldNames, ...toastOptions }: FieldErrorOptions<TValues> = {},
): Path<TValues>[] {
  if (!(error instanceof ApiError) || error.fieldErrors.length === 0) {
    showErrorToast(error, toastOptions);
    return [];
  }

  const appliedNames: Path<TValues>[] = [];
  for (const fieldError of error.fieldErrors) {
    const name = fieldNames?.[fieldError.field] ?? (fieldError.field as Path<TValues>);
    const [rootName = ''] = name.split('.');
    if (!(rootName in form.getValues())) {
      const { status, code, message } = error;
      const unmatchedError = new ApiError({ status, code, message, fieldErrors: [fieldError] });
      showErrorToast(unmatchedError, toastOptions);
    } else if (!appliedNames.includes(name)) {
      const message = getFieldErrorMessage(fieldError, toastOptions.namespace);
      form.setError(name, { type: 'server', message }, { shouldFocus: appliedNames.length === 0 });
      appliedNames.push(name);
    }
  }
  return appliedNames;
}
