import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@inkhall/core/protocol/errors';

/** A refusal that the client receives as `{code, message}`. */
export class HttpError extends Error {
  override name = 'HttpError';
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}
