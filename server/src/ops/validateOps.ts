import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@inkhall/core/protocol/errors';
import { OP_LIMITS, findExceededOpLimit } from '@inkhall/core/protocol/opLimits';
import { opSchema, type Op } from '@inkhall/core/protocol/ops';
import type { OpRejection } from './types';

export function createRejection(code: ErrorCode, message: string): OpRejection {
  return { status: STATUS_BY_ERROR_CODE[code], code, message };
}

/** Returns the ops before the first one that is malformed or exceeds a limit, and that one's rejection. */
export function validateOps(candidates: unknown[]): { ops: Op[]; rejection?: OpRejection } {
  const ops: Op[] = [];
  for (const candidate of candidates) {
    const { data: op, error } = opSchema.safeParse(candidate);
    if (error) {
      const [issue] = error.issues;
      const message = `${['op', ...issue.path].join('.')}: ${issue.message}`;
      return { ops, rejection: createRejection('invalid_request', message) };
    }
    const limitName = findExceededOpLimit(op);
    if (limitName) {
      const code = limitName === 'MAX_OP_BYTES' ? 'too_large' : 'invalid_request';
      const message = `payload exceeds ${limitName} ${OP_LIMITS[limitName]}`;
      return { ops, rejection: createRejection(code, message) };
    }
    ops.push(op);
  }
  return { ops };
}
