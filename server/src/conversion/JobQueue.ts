import pLimit, { type LimitFunction } from 'p-limit';
import { HttpError } from '../http/HttpError';

/** Below the 60 s after which a reverse proxy commonly abandons a request. */
export const JOB_TIMEOUT_MS = 50_000;

const BUSY_RETRY_AFTER_MS = 5_000;

/** Runs `concurrency` jobs at a time, and refuses a job at once when `maxWaitingJobs` are waiting. */
export class JobQueue {
  private readonly limitConcurrency: LimitFunction;

  constructor(
    concurrency: number,
    private readonly maxWaitingJobs: number,
  ) {
    this.limitConcurrency = pLimit(concurrency);
  }

  async runJob<Result>(job: () => Promise<Result>): Promise<Result> {
    if (this.limitConcurrency.pendingCount >= this.maxWaitingJobs) {
      throw new HttpError(
        'unavailable',
        `The conversion queue is at maxWaitingJobs ${this.maxWaitingJobs}`,
        BUSY_RETRY_AFTER_MS,
      );
    }
    return this.limitConcurrency(job);
  }
}
