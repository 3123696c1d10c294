import type { FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

/** Returns the result of `readParts`. Throws 415 for another content type, and 422 for a malformed body. */
export async function readMultipartBody<Result>(
  request: FastifyRequest,
  readParts: () => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw new HttpError('unsupported_type', 'Content-Type must be multipart/form-data');
  }
  try {
    return await readParts();
  } catch (error) {
    const isDiskError = error instanceof Error && 'syscall' in error;
    if (error instanceof HttpError || isDiskError) {
      throw error;
    }
    throw new HttpError('invalid_request', `Malformed multipart body: ${String(error)}`);
  }
}
