import { isOpInConflict } from '@inkhall/core/protocol/applyOp';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import { MAX_BATCH_OPS } from '@inkhall/core/protocol/limits';
import { HttpStatusCode } from 'axios';
import { range } from 'es-toolkit';
import { createStore } from 'zustand';
import { ApiError, getErrorStatus, toApiError } from '../../../shared/api/ApiError';
import { postOps, type OpsResult } from '../api/syncApi';
import type { SyncServices } from '../engine/syncServices';
import { setOpsRejected } from '../replica/localEdits';
import type { ProjectReplica } from '../replica/ProjectReplica';
import { acceptOps, rebaseNeutralOps, resolveConflict } from '../replica/serverEvents';
import { checkDataEpoch } from '../replica/serverRestore';
import { getRateLimitDelayMs, getRetryDelayMs } from '../scheduling/retryDelay';
import { Timer } from '../scheduling/Timer';
import type { QueuedOp } from '../storage/records';
import type { SyncBlocker } from '../types';

const MAX_ATTEMPTS = 5;
const OPS_PER_TRANSACTION = 100;
/** A closed project has no socket whose reconnect would resume a failed or forbidden queue. */
export const PAUSED_QUEUE_RETRY_DELAY_MS = 60_000;
/** A request that fails after this long may be too large for the connection. */
const SLOW_REQUEST_MS = 10_000;

/** Sends the op queue of one project, one request at a time, and applies each response. */
export class OpSender {
  readonly state = createStore<{ blocker: SyncBlocker | null }>(() => ({ blocker: null }));
  private readonly retryTimer = new Timer(() => this.flushQueue());
  private readonly abortController = new AbortController();
  private isSending = false;
  private failureCount = 0;
  private requestStartTimeMs = 0;
  private batchSize = MAX_BATCH_OPS;

  constructor(
    private readonly services: SyncServices,
    private readonly replica: ProjectReplica,
  ) {}

  /** Starts sending, unless a request or a retry delay is in progress. */
  flushQueue(): void {
    if (!this.isSending) {
      this.sendBatches().catch((error: unknown) =>
        this.services.logger.logError('Op queue flush failed', error),
      );
    }
  }

  /** Resets the failed attempts and sends at once. A `Retry-After` delay still runs to its end. */
  resumeQueue(): void {
    if (this.state.getState().blocker !== 'rateLimited') {
      this.retryTimer.cancel();
      this.batchSize = MAX_BATCH_OPS;
      this.clearBlocker();
    }
    this.flushQueue();
  }

  stop(): void {
    this.abortController.abort();
    this.retryTimer.cancel();
  }

  private async sendBatches(): Promise<void> {
    this.isSending = true;
    try {
      for (let ops = this.getNextBatch(); ops.length > 0; ops = this.getNextBatch()) {
        await this.sendBatch(this.replica.queue.markOpsSent(ops));
      }
    } finally {
      this.isSending = false;
    }
  }

  private getNextBatch(): QueuedOp[] {
    const { account, deviceState } = this.services;
    const isPaused = this.abortController.signal.aborted || this.retryTimer.isPending();
    if (isPaused || !deviceState.getState().hasNetwork) {
      return [];
    }
    return this.replica.queue.getNextBatch(account.hasFeature('opBatch') ? this.batchSize : 1);
  }

  private async sendBatch(ops: QueuedOp[]): Promise<void> {
    const { account, database } = this.services;
    const { signal } = this.abortController;
    const { project, dataEpoch, generation } = this.replica.record.getState();
    const request = { httpClient: account.httpClient, projectId: project.id, dataEpoch, signal };

    if (!(await database.tryCommitWrites())) {
      this.pauseQueue('storageFailure', PAUSED_QUEUE_RETRY_DELAY_MS);
      return;
    }
    this.requestStartTimeMs = Date.now();
    try {
      const result = await postOps(request, ops);
      await this.confirmOps(ops, result.revisions, generation);
      if (this.isCurrent(generation)) {
        this.handleResult(ops, result);
      }
    } catch (error) {
      if (getErrorStatus(error) === HttpStatusCode.PreconditionFailed) {
        await checkDataEpoch(this.replica, account, signal).catch((epochError: unknown) =>
          this.services.logger.logError('Data epoch check failed', epochError),
        );
      }
      if (this.isCurrent(generation)) {
        this.handleFailure(ops, toApiError(error));
      }
    }
  }

  /** Returns false when a restore or `stop` has invalidated the requests of `generation`. */
  private isCurrent(generation: number): boolean {
    return (
      !this.abortController.signal.aborted &&
      generation === this.replica.record.getState().generation
    );
  }

  /** Confirms the accepted ops in several transactions, because a full batch would be one long task. */
  private async confirmOps(
    ops: QueuedOp[],
    revisions: number[],
    generation: number,
  ): Promise<void> {
    for (const startIndex of range(0, revisions.length, OPS_PER_TRANSACTION)) {
      if (this.isCurrent(generation)) {
        this.clearBlocker();
        const chunkOps = ops.slice(startIndex, startIndex + OPS_PER_TRANSACTION);
        acceptOps(this.replica, chunkOps, revisions.slice(startIndex));
        await this.services.database.tryCommitWrites();
      }
    }
  }

  private handleResult(ops: QueuedOp[], { revisions, rejection }: OpsResult): void {
    const [refusedOp, ...laterOps] = ops.slice(revisions.length);
    if (refusedOp && rejection?.status === HttpStatusCode.Conflict) {
      this.handleConflict(refusedOp, rejection.item ?? null);
      rebaseNeutralOps(this.replica, laterOps);
    } else if (refusedOp && rejection) {
      const response = { status: rejection.status, body: null, retryAfterMs: null };
      const message = `Op ${refusedOp.id} was refused with status ${rejection.status}`;
      this.handleFailure([refusedOp], new ApiError('http', message, response));
    } else if (revisions.length > 0) {
      this.batchSize = Math.min(this.batchSize * 2, MAX_BATCH_OPS);
    } else {
      throw new ApiError('invalidResponse', 'Batch response has no revision and no rejection');
    }
  }

  private handleConflict(op: QueuedOp, serverItem: CanvasItem | null): void {
    this.clearBlocker();
    // The ops after a conflict are sent again, so full batches would make many conflicts quadratic.
    this.batchSize = Math.ceil(this.batchSize / 2);
    resolveConflict(this.replica, op, serverItem);
    if (!isOpInConflict(serverItem, op)) {
      // The rebase changed nothing, so an immediate retry could loop without pause.
      this.retryTimer.start(getRetryDelayMs(1));
    }
  }

  private handleFailure(ops: QueuedOp[], error: ApiError): void {
    this.services.logger.logError(`Sending ${ops.length} ops failed`, error);
    switch (error.response?.status) {
      case HttpStatusCode.Forbidden:
      case HttpStatusCode.NotFound:
        return this.pauseQueue('forbidden', PAUSED_QUEUE_RETRY_DELAY_MS);
      case HttpStatusCode.TooManyRequests:
        return this.pauseQueue('rateLimited', getRateLimitDelayMs(error.response.retryAfterMs));
      case HttpStatusCode.BadRequest:
      case HttpStatusCode.PayloadTooLarge:
      case HttpStatusCode.UnprocessableEntity:
        return this.isolateRejectedOp(ops);
      default:
        return this.countFailedAttempt(ops);
    }
  }

  /** Halves a refused batch until the refusal applies to a single op. */
  private isolateRejectedOp(ops: QueuedOp[]): void {
    this.clearBlocker();
    if (ops.length > 1) {
      this.batchSize = Math.ceil(ops.length / 2);
    } else {
      this.batchSize = Math.ceil(this.batchSize / 2);
      setOpsRejected(this.replica, ops, true);
    }
  }

  private countFailedAttempt(ops: QueuedOp[]): void {
    if (Date.now() - this.requestStartTimeMs > SLOW_REQUEST_MS) {
      this.batchSize = Math.ceil(ops.length / 2);
    }
    this.failureCount += 1;
    if (this.failureCount < MAX_ATTEMPTS) {
      this.pauseQueue('unreachable', getRetryDelayMs(this.failureCount));
    } else {
      this.pauseQueue('attemptsExhausted', PAUSED_QUEUE_RETRY_DELAY_MS);
    }
  }

  private pauseQueue(blocker: SyncBlocker, delayMs: number): void {
    if (!this.abortController.signal.aborted) {
      this.retryTimer.start(delayMs);
      this.state.setState({ blocker });
    }
  }

  private clearBlocker(): void {
    this.failureCount = 0;
    this.state.setState({ blocker: null });
  }
}
