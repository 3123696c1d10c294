import { normalizeIP } from '@fastify/rate-limit';
import { loginRequestSchema } from '@inkhall/core/protocol/accounts';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';

const WINDOW_MS = 10 * 60_000;
export const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
export const MAX_FAILURES_PER_EMAIL = 50;
/** Five mistakes each for 200 people behind one address. */
const MAX_FAILURES_PER_ADDRESS = 1_000;
/** Leaves one of libuv's four threads for files and compression while many people sign in. */
const MAX_CONCURRENT_ATTEMPTS = 3;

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
 * Limits failed logins. An attempt is counted when it starts and refunded when it succeeds, so
 * that concurrent attempts cannot pass the limit together. A waiting attempt is not yet counted.
 */
export class LoginLimiter {
  private readonly counters: Counter[];
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_ATTEMPTS);

  constructor(app: App) {
    // The address comes first, so that a blocked one cannot evict entries of the other counters.
    this.counters = [
      { max: MAX_FAILURES_PER_ADDRESS, keyGenerator: getAddress },
      { max: MAX_FAILURES_PER_EMAIL_AND_ADDRESS, keyGenerator: getEmailAndAddress },
      { max: MAX_FAILURES_PER_EMAIL, keyGenerator: getEmail },
    ].map(limit => app.createRateLimit({ ...limit, timeWindow: WINDOW_MS }));
  }

  /** Returns the result of `verifyCredentials`, or throws 429 without calling it. */
  runAttempt(request: FastifyRequest, verifyCredentials: () => Promise<boolean>): Promise<boolean> {
    return this.limitConcurrency(async () => {
      await this.countAttempt(request);
      const isAccepted = await verifyCredentials();
      if (isAccepted) {
        await this.refundAttempt(request, this.counters);
      }
      return isAccepted;
    });
  }

  /** Throws 429 when a limit is reached. A refused attempt is not counted. */
  private async countAttempt(request: FastifyRequest): Promise<void> {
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

  private async refundAttempt(request: FastifyRequest, counters: Counter[]): Promise<void> {
    await Promise.all(counters.map(counter => counter(request, { refund: true })));
  }
}
