import { errorCodes, type FastifyError } from 'fastify';
import { HttpError } from './HttpError';

/** Allowance for the JSON around the measured values, such as an op's ids or a batch's commas. */
const ENVELOPE_BYTES = 1024;

interface BodyLimitOptions {
  bodyLimit: number;
  errorHandler(error: FastifyError): never;
}

/** Returns route options that refuse a larger body before reading it, with an error that names the limit. */
export function limitBodySize(limitName: string, maxBytes: number): BodyLimitOptions {
  return {
    bodyLimit: maxBytes + ENVELOPE_BYTES,
    errorHandler: error => {
      throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
        ? new HttpError('too_large', `body exceeds ${limitName} ${maxBytes}`)
        : error;
    },
  };
}
