import { STATUS_BY_ERROR_CODE } from '@inkhall/core/protocol/errors';
import type { TFunction } from 'i18next';
import { ZodError } from 'zod';
import { ApiError, getErrorStatus } from '../../../shared/api/ApiError';

/** Returns whether `error` is a request that received no response. */
export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof ApiError && error.failure !== 'http' && error.failure !== 'invalidResponse'
  );
}

/** Returns the message for a failed request about a project, or for a failure to store its result. */
export function describeRequestError(error: unknown, t: TFunction<'projects'>): string {
  if (!(error instanceof ApiError || error instanceof ZodError)) {
    return t('errors.storage');
  }
  switch (getErrorStatus(error)) {
    case STATUS_BY_ERROR_CODE.forbidden:
      return t('errors.forbidden');
    case STATUS_BY_ERROR_CODE.not_found:
      return t('errors.notFound');
    case STATUS_BY_ERROR_CODE.invalid_request:
      return t('errors.invalidText');
    case STATUS_BY_ERROR_CODE.rate_limited:
      return t('errors.rateLimited');
    default:
      return t(isConnectionError(error) ? 'errors.unreachable' : 'errors.server');
  }
}
