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
    this.counters = [
      { max: MAX_FAILURES_PER_EMAIL_AND_ADDRESS, keyGenerator: getEmailAndAddress },
      { max: MAX_FAILURES_PER_EMAIL, keyGenerator: getEmail },
      { max: MAX_FAILURES_PER_ADDRESS, keyGenerator: getAddress },
    ].map(limit => app.createRateLimit({ ...limit, timeWindow: WINDOW_MS }));
  }

  /** Throws 429 when a limit is reached. A refused attempt is not counted. */
  async countAttempt(request: FastifyRequest): Promise<void> {
    const states = await Promise.all(this.counters.map(counter => counter(request)));
    const delaysMs = states.flatMap(state =>
      !state.isAllowed && state.isExceeded ? [state.ttl] : [],
    );
    if (delaysMs.length > 0) {
      await this.refundAttempt(request);
      throw new HttpError('rate_limited', 'Too many failed logins', Math.max(...delaysMs));
    }
  }

  async refundAttempt(request: FastifyRequest): Promise<void> {
    await Promise.all(this.counters.map(counter => counter(request, { refund: true })));
  }
}
