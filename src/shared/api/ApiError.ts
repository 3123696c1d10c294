import { isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { ZodError } from 'zod';
import { TransportError, type TransportFailure } from '../platform/transport';

/** `http` is a response with an error status; `invalidResponse` is a success whose body fails its schema. */
export type ApiFailure = TransportFailure | 'cancelled' | 'http' | 'invalidResponse';

export interface ErrorResponse {
  status: number;
  body: unknown;
  retryAfterMs: number | null;
}

/** The error type of every API call. It holds no request data, so it never contains a token. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly failure: ApiFailure,
    message: string,
    readonly response: ErrorResponse | null = null,
  ) {
    super(message);
  }
}

/** Reads `Retry-After`, which is either a number of seconds or a date on the server's clock. */
function getRetryAfterMs({ headers }: AxiosResponse): number | null {
  const retryAfter = String(headers['retry-after']);
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.parse(String(headers.date));
  return Number.isNaN(delayMs) ? null : delayMs;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof TransportError) {
    return new ApiError(error.failure, error.message);
  }
  if (error instanceof ZodError) {
    const paths = error.issues.slice(0, 3).map(issue => issue.path.join('.'));
    return new ApiError('invalidResponse', `Response body is invalid at ${paths.join(', ')}`);
  }
  if (isAxiosError(error) && error.response) {
    const { status } = error.response;
    return new ApiError('http', `Request failed with status ${status}`, {
      status,
      body: error.response.data,
      retryAfterMs: getRetryAfterMs(error.response),
    });
  }
  if (isCancel(error)) {
    return new ApiError('cancelled', 'Request was cancelled');
  }
  return new ApiError('unreachable', String(error));
}

/** Returns the HTTP status of `error`, or null when no response was received. */
export function getErrorStatus(error: unknown): number | null {
  return toApiError(error).response?.status ?? null;
}
