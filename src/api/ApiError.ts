import { AxiosError } from 'axios';
import { z } from 'zod';

const fieldErrorSchema = z.object({
  field: z.string(),
  code: z.string(),
  message: z.string(),
  limit: z.number().nullish(),
});
const errorBodySchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.array(fieldErrorSchema).default([]),
});

export type ApiFieldError = z.infer<typeof fieldErrorSchema>;

interface ApiErrorOptions {
  status: number | null;
  code: string;
  message: string;
  fieldErrors?: ApiFieldError[];
  body?: Record<string, unknown>;
}

/** The rejection value of every failed API call that was not cancelled. */
export class ApiError extends Error {
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: ApiFieldError[];
  /** The whole response body, for code-specific fields such as `lockedUntil`. */
  readonly body: Record<string, unknown>;

  constructor({ status, code, message, fieldErrors = [], body = {} }: ApiErrorOptions) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.body = body;
  }
}

export function createApiError({ response, code, message }: AxiosError): ApiError {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiError({ status: null, code: isTimeout ? 'timeout' : 'network_error', message });
  }
  const { data: body } = errorBodySchema.safeParse(response.data);
  if (!body) {
    // A reverse proxy answers in its own format.
    return new ApiError({ status: response.status, code: 'unexpected_response', message });
  }
  return new ApiError({
    status: response.status,
    code: body.code,
    message: body.message,
    fieldErrors: body.fieldErrors,
    body,
  });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** For a lookup by id. 422 is the answer to a malformed id, as in a truncated share link. */
export function isNotFoundError(error: unknown): boolean {
  return hasErrorStatus(error, 404) || hasErrorStatus(error, 422);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Whether the same request can succeed later: no response arrived, or its status was 5xx. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}
