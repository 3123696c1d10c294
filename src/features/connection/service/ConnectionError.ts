import { toApiError } from '../../../shared/api/ApiError';
import type { TransportFailure } from '../../../shared/platform/transport';

/** Each value has its own message under `failures` in the `connection` texts. */
export type ConnectionFailure =
  | TransportFailure
  | 'missingAddress'
  | 'invalidAddress'
  | 'nonAsciiHostname'
  | 'insecureAddress'
  | 'serverError'
  | 'notInkhallServer'
  | 'cloudDeployment'
  | 'unsupportedVersion'
  | 'insecureRecord'
  | 'pinningUnavailable'
  | 'storageFailed';

export class ConnectionError extends Error {
  override name = 'ConnectionError';

  constructor(
    readonly failure: ConnectionFailure,
    message: string,
  ) {
    super(message);
  }
}

/** Classifies the failure of a request for a route that every Inkhall server has. */
export function toConnectionError(error: unknown): ConnectionError {
  if (error instanceof ConnectionError) {
    return error;
  }
  const { failure, message, response } = toApiError(error);
  switch (failure) {
    case 'http':
    case 'invalidResponse': {
      const isTemporary = response !== null && (response.status >= 500 || response.status === 429);
      return new ConnectionError(isTemporary ? 'serverError' : 'notInkhallServer', message);
    }
    case 'cancelled':
      return new ConnectionError('unreachable', message);
    default:
      return new ConnectionError(failure, message);
  }
}
