import type { ServerMessage } from '@inkhall/core/protocol/realtime';
import { HttpStatusCode } from 'axios';
import { createStore } from 'zustand';
import { getErrorStatus, toApiError } from '../../../shared/api/ApiError';
import { fetchItemPage, parseItems } from '../api/syncApi';
import type { SyncServices } from '../engine/syncServices';
import type { ProjectReplica } from '../replica/ProjectReplica';
import { receiveItems } from '../replica/serverEvents';
import { checkDataEpoch, recoverMissingItems } from '../replica/serverRestore';
import { processInChunks } from '../scheduling/processInChunks';
import { getRateLimitDelayMs, getRetryDelayMs } from '../scheduling/retryDelay';
import { Timer } from '../scheduling/Timer';

const MAX_PAGE_ITEMS = 1_000;
const MIN_PAGE_ITEMS = 100;
const POLL_INTERVAL_MS = 2_000;
const ACCESS_POLL_INTERVAL_MS = 30_000;

export interface PullState {
  /** The part of the stored items that is in memory, from 0 to 1. */
  cacheProgress: number;
  isCacheLoaded: boolean;
  /** False from a sign of missed changes until a pull reaches an empty page. */
  isCaughtUp: boolean;
  blocker: 'unreachable' | 'rateLimited' | null;
}

/** Brings the items of an open project up to date: from disk, then from pulls and socket messages. */
export class ItemPuller {
  readonly state = createStore<PullState>(() => ({
    cacheProgress: 0,
    isCacheLoaded: false,
    isCaughtUp: false,
    blocker: null,
  }));
  private readonly pullTimer = new Timer(() => this.startPull());
  private readonly abortController = new AbortController();
  private isPulling = false;
  private isPullRequested = false;
  private failureCount = 0;

  constructor(
    private readonly services: SyncServices,
    private readonly replica: ProjectReplica,
    private readonly isSocketConnected: () => boolean,
  ) {}

  /** Pulls at once, because changes may have been missed. A `Retry-After` delay still runs to its end. */
  requestPull(): void {
    if (this.state.getState().blocker === 'rateLimited' && this.pullTimer.isPending()) {
      return;
    }
    this.state.setState({ isCaughtUp: false, blocker: null });
    this.startPull();
  }

  /** Applies `message` when it continues from the sync cursor, and pulls otherwise. */
  handleItemsChanged(message: Extract<ServerMessage, { type: 'items_changed' }>): void {
    const { syncCursor } = this.replica.record.getState();
    if (this.state.getState().isCacheLoaded && message.fromRevision <= syncCursor) {
      receiveItems(this.replica, message.items, message.toRevision);
    } else {
      this.requestPull();
    }
  }

  /** Starts a reload if the server's data epoch is no longer the stored one. */
  verifyDataEpoch(): Promise<void> {
    return checkDataEpoch(this.replica, this.services.account, this.abortController.signal);
  }

  stop(): void {
    this.abortController.abort();
    this.pullTimer.cancel();
  }

  private startPull(): void {
    this.isPullRequested = true;
    if (!this.isPulling && !this.isStopped()) {
      this.pullTimer.cancel();
      this.pullItems().catch((error: unknown) => this.handleFailure(error));
    }
  }

  private async pullItems(): Promise<void> {
    this.isPulling = true;
    try {
      await this.loadCache();
      while (this.isPullRequested) {
        if (this.isStopped() || !this.services.deviceState.getState().hasNetwork) {
          return;
        }
        this.isPullRequested = false;
        await this.pullPage();
      }
    } finally {
      this.isPulling = false;
    }
    this.handleCaughtUp();
  }

  private async loadCache(): Promise<void> {
    if (!this.state.getState().isCacheLoaded) {
      const { signal } = this.abortController;
      await this.replica.loadAllItems(
        cacheProgress => this.state.setState({ cacheProgress }),
        signal,
      );
      this.state.setState({ isCacheLoaded: true });
    }
  }

  /** The pull ends at a page with nothing new: an empty one, or in a busy project one that the socket has overtaken. */
  private async pullPage(): Promise<void> {
    const { record } = this.replica;
    const { generation } = record.getState();
    // Waiting for the disk keeps the writes of a long download from piling up in memory.
    const [page] = await Promise.all([
      this.fetchNextPage(),
      this.services.database.tryCommitWrites(),
    ]);
    let hasNewItems = false;
    await processInChunks(page ?? [], values => {
      const items = parseItems(values);
      const toRevision = Math.max(...items.map(item => item.revision));
      if (this.isCurrent(generation) && toRevision > record.getState().syncCursor) {
        hasNewItems = true;
        receiveItems(this.replica, items, toRevision);
      }
    });
    if (hasNewItems) {
      this.failureCount = Math.max(this.failureCount - 1, 0);
      this.isPullRequested = true;
      this.state.setState({ blocker: null });
    } else {
      await this.finishPull(generation, page !== null);
    }
  }

  /** Returns null when the project is not accessible, or when a restore has invalidated the request. */
  private async fetchNextPage(): Promise<unknown[] | null> {
    const { httpClient } = this.services.account;
    const { signal } = this.abortController;
    const { project, dataEpoch, generation, syncCursor } = this.replica.record.getState();
    const request = { httpClient, projectId: project.id, dataEpoch, signal };
    // Pages shrink after failures, so that a slow connection can finish one within the timeout.
    const limit = Math.max(Math.ceil(MAX_PAGE_ITEMS / 2 ** this.failureCount), MIN_PAGE_ITEMS);
    try {
      return await fetchItemPage(request, { since: syncCursor, limit });
    } catch (error) {
      const status = getErrorStatus(error);
      const isAccessDenied =
        status === HttpStatusCode.NotFound || status === HttpStatusCode.Forbidden;
      // A restore also causes a 404, for a project that is newer than the backup.
      if (isAccessDenied || status === HttpStatusCode.PreconditionFailed) {
        await this.verifyDataEpoch();
      }
      if (isAccessDenied || !this.isCurrent(generation)) {
        return null;
      }
      throw error;
    }
  }

  private async finishPull(generation: number, hasAccess: boolean): Promise<void> {
    const { record, confirmedItems } = this.replica;
    const staleItemIds = record.getState().isReloading ? confirmedItems.getStaleItemIds() : [];
    await processInChunks(staleItemIds, itemIds => {
      if (this.isCurrent(generation)) {
        recoverMissingItems(this.replica, itemIds);
      }
    });
    if (this.isCurrent(generation)) {
      const isCached = hasAccess || record.getState().isCached;
      record.setState({ hasAccess, isCached, isReloading: false });
    }
  }

  private handleCaughtUp(): void {
    const { isForeground } = this.services.deviceState.getState();
    if (isForeground && !this.isSocketConnected() && !this.isStopped()) {
      const { hasAccess } = this.replica.record.getState();
      this.pullTimer.start(hasAccess ? POLL_INTERVAL_MS : ACCESS_POLL_INTERVAL_MS);
    }
    this.failureCount = 0;
    this.state.setState({ isCaughtUp: true, blocker: null });
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped()) {
      return;
    }
    this.services.logger.logError('Loading items failed', error);
    const { response } = toApiError(error);
    if (response?.status === HttpStatusCode.TooManyRequests) {
      this.pullTimer.start(getRateLimitDelayMs(response.retryAfterMs));
      this.state.setState({ isCaughtUp: false, blocker: 'rateLimited' });
    } else {
      this.failureCount += 1;
      this.pullTimer.start(getRetryDelayMs(this.failureCount));
      this.state.setState({ isCaughtUp: false, blocker: 'unreachable' });
    }
  }

  /** Returns false when a restore or `stop` has invalidated the requests of `generation`. */
  private isCurrent(generation: number): boolean {
    return !this.isStopped() && generation === this.replica.record.getState().generation;
  }

  private isStopped(): boolean {
    return this.abortController.signal.aborted;
  }
}
