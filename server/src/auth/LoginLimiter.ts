import { normalizeIP } from '@fastify/rate-limit';
import { loginRequestSchema } from '@inkhall/core/protocol/accounts';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';

const WINDOW_MS = 10 * 60_000;
export const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
export const MAX_FAILURES_PER_EMAIL = 50;
/** Five mistakes each for 200 people behind one address. */
const MAX_FAILURES_PER_ADDRESS = 1_000;

type Counter = ReturnType<App['createRateLimit']>;

function getEmail(request: FastifyRequest): string {
  return loginRequestSchema.parse(request.body).email;
}

function getAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function getEmailAndAddress(request: FastifyRequest): string {
  return `${getEmail(request)} ${getAddress(request)}`;
}

/**
 * Limits failed logins. An attempt is counted before the password is checked and refunded
 * when it succeeds, so that concurrent attempts cannot pass the limit together.
 */
export class LoginLimiter {
  private readonly counters: Counter[];

  constructor(app: App) {
    // The address comes first, so that a blocked one cannot evict entries of the other counters.
    this.counters = [
      { max: MAX_FAILURES_PER_ADDRESS, keyGenerator: getAddress },
      { max: MAX_FAILURES_PER_EMAIL_AND_ADDRESS, keyGenerator: getEmailAndAddress },
      { max: MAX_FAILURES_PER_EMAIL, keyGenerator: getEmail },
    ].map(limit => app.createRateLimit({ ...limit, timeWindow: WINDOW_MS }));
  }

  /** Throws 429 when a limit is reached. A refused attempt is not counted. */
  async countAttempt(request: FastifyRequest): Promise<void> {
    for (const [index, counter] of this.counters.entries()) {
      const state = await counter(request);
      if (!state.isAllowed && state.isExceeded) {
        await this.refundAttempt(request, this.counters.slice(0, index + 1));
        throw new HttpError(
          'rate_limited',
          `Failed logins exceed the limit ${state.max}`,
          state.ttl,
        );
      }
    }
  }

  async refundAttempt(request: FastifyRequest, counters = this.counters): Promise<void> {
    await Promise.all(counters.map(counter => counter(request, { refund: true })));
  }
}
