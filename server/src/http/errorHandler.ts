import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

/** Maps the refusals of Fastify and its plugins to the protocol's codes. */
function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) {
    return new HttpError('internal_error', 'Internal server error');
  }
  if (statusCode === 413) {
    return new HttpError('too_large', message);
  }
  return new HttpError(statusCode === 415 ? 'unsupported_type' : 'invalid_request', message);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, retryAfterMs } = toHttpError(error);
  if (code === 'internal_error') {
    request.log.error({ err: error }, 'Request failed');
  }
  if (retryAfterMs !== undefined) {
    reply.header('Retry-After', Math.ceil(retryAfterMs / 1000));
  }
  reply.code(statusCode).type('application/json').send({ code, message });
}

export function handleUnknownRoute(): never {
  throw new HttpError('not_found', 'Route not found');
}
