import { getErrorStatus } from '../../../shared/api/ApiError';
import {
  toConnectionError,
  type ConnectionFailure,
} from '../../connection/service/ConnectionError';

type FailureKey =
  | 'failures.invalidCredentials'
  | 'failures.forbidden'
  | 'failures.rateLimited'
  | `connection:failures.${ConnectionFailure}`;

/** Returns the key of the text that explains why a request for tokens failed. */
export function getSignInFailureKey(error: unknown): FailureKey {
  switch (getErrorStatus(error)) {
    case 401:
    case 422:
      return 'failures.invalidCredentials';
    case 403:
      return 'failures.forbidden';
    case 429:
      return 'failures.rateLimited';
    default:
      return `connection:failures.${toConnectionError(error).failure}`;
  }
}
