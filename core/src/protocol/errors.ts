export const STATUS_BY_ERROR_CODE = {
  invalid_credentials: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  epoch_changed: 412,
  too_large: 413,
  unsupported_type: 415,
  invalid_request: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
