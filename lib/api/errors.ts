import { isAxiosError } from 'axios';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { zErrorResponse } from './generated/zod.gen';

const OFFLINE_MESSAGE = 'You’re offline. Try again when you’re connected.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

interface ApiErrorDetails {
  /** The server's error code, `unreachable` or `unexpected`. */
  code: string;
  /** Fit to show to users. */
  message: string;
  status?: number;
  fields?: Record<string, string>;
  /** The response body, for errors that carry more properties. */
  body?: unknown;
}

/** Holds no request configuration, so that persisting one never stores the bearer token. */
export class ApiError extends Error {
  readonly code: string;
  readonly status?: number;
  readonly fields: Record<string, string>;
  readonly body: unknown;

  constructor({ code, message, status, fields = {}, body }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.body = body;
  }

  get isUnreachable(): boolean {
    return this.code === 'unreachable';
  }

  /** Whether the same call can succeed later. */
  get isTransient(): boolean {
    return this.isUnreachable || (this.status ?? 0) >= 500;
  }

  toJSON(): ApiErrorDetails {
    const { code, message, status, fields, body } = this;
    return { code, message, status, fields, body };
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error))
    return new ApiError({ code: 'unexpected', message: UNEXPECTED_MESSAGE });

  const status = error.response?.status;
  const body: unknown = error.response?.data;
  const { data: details } = zErrorResponse.safeParse(body);
  if (details) return new ApiError({ ...details, fields: details.fields ?? {}, status, body });

  // A gateway status without the API's error body comes from a proxy in front of the API.
  const isUnreachable = status === undefined || GATEWAY_STATUSES.includes(status);
  return isUnreachable
    ? new ApiError({ code: 'unreachable', message: OFFLINE_MESSAGE })
    : new ApiError({ code: 'unexpected', message: UNEXPECTED_MESSAGE, status });
}

/** Returns the most specific message that is fit to show to users. */
export function getErrorMessage(error: unknown): string {
  const { fields, message } = toApiError(error);
  return Object.values(fields)[0] ?? message;
}

/**
 * Puts each entry of the error's `fields` on the form field of the same path.
 * Whatever has no such field becomes the form's `root` error.
 */
export function applyApiError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
): void {
  const { fields, message } = toApiError(error);
  if (Object.keys(fields).length === 0) form.setError('root', { message });

  for (const [path, fieldMessage] of Object.entries(fields)) {
    const fieldPath = path as FieldPath<Values>;
    const isFormField = form.getValues(fieldPath) !== undefined;
    form.setError(isFormField ? fieldPath : 'root', { message: fieldMessage });
  }
}
