import type { User } from '@inkhall/core/protocol/accounts';
import { applyOp } from '@inkhall/core/protocol/applyOp';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { generateId } from '../../../shared/utils/generateId';
import { getReplacedValues } from '../queue/mapPatchFields';
import { OpQueue } from '../queue/OpQueue';
import { isRebaseNeutral, rebaseOps } from '../queue/rebaseOps';
import type { ProjectRecordStore, ProjectTables, QueuedOp } from '../storage/records';
import type { ItemChange, LostText } from '../types';
import { createEmitter } from '../../../shared/utils/emitter';
import { ConfirmedItems } from './ConfirmedItems';
import { VisibleItems } from './VisibleItems';

/**
 * The sync rules of one project, without network access. Each method that changes state is
 * synchronous, so its writes share one transaction. The items that have queued ops are
 * always in memory; the others only between `loadAllItems` and `unloadItems`.
 */
export class ProjectReplica {
  readonly queue: OpQueue;
  readonly visibleItems = new VisibleItems();
  readonly conflicts = createEmitter<void>();
  private readonly confirmedItems: ConfirmedItems;

  constructor(
    readonly record: ProjectRecordStore,
    private readonly tables: ProjectTables,
    private readonly user: User,
  ) {
    this.queue = new OpQueue(tables.pendingOps);
    this.confirmedItems = new ConfirmedItems(tables.items, record);
  }

  async loadItems(itemIds: string[]): Promise<void> {
    await this.confirmedItems.loadItems(itemIds);
    this.publishItems(itemIds, 'load');
  }

  loadAllItems(onProgress: (progress: number) => void, signal: AbortSignal): Promise<void> {
    return this.confirmedItems.loadAllItems((itemIds, progress) => {
      this.publishItems(itemIds, 'load');
      onProgress(progress);
    }, signal);
  }

  unloadItems(): void {
    this.confirmedItems.retainItems(this.queue.getItemIds());
    this.visibleItems.retainItems(this.queue.getItemIds());
  }

  queueEdits(edits: ItemEdit[], isUndo: boolean): void {
    const projectId = this.record.getState().project.id;
    const createdAt = new Date().toISOString();
    for (const edit of edits) {
      const liveItem = this.visibleItems.getItem(edit.itemId);
      const confirmedItem = this.confirmedItems.getItem(edit.itemId);
      const op: QueuedOp = {
        ...edit,
        id: generateId(),
        projectId,
        baseRevision: confirmedItem?.revision ?? 0,
        createdAt,
        attempts: 0,
        sequence: this.queue.getNextSequence(),
        replacedValues: liveItem ? getReplacedValues(liveItem, edit.payload) : {},
        isUndo,
        isRejected: false,
      };
      const isApplicable = edit.kind === 'create' ? !liveItem : Boolean(liveItem);
      if (isApplicable) {
        this.queue.putOp(op);
        this.visibleItems.setItem(op.itemId, this.applyOwnOp(liveItem ?? confirmedItem, op));
      } else if (confirmedItem?.deleted) {
        this.addLostTexts(rebaseOps([op], confirmedItem).lostTexts);
      }
    }
    this.publishItems([], 'local');
  }

  /** Confirms the leading `ops` that the server accepted with `revisions`. */
  acceptOps(ops: QueuedOp[], revisions: number[]): void {
    const itemIds = new Set<string>();
    for (const [index, op] of ops.entries()) {
      const revision = revisions[index];
      if (revision !== undefined && this.queue.hasOp(op.id)) {
        this.acceptOp(op, revision);
        itemIds.add(op.itemId);
      }
    }
    itemIds.forEach(itemId => this.rebaseUnsentOps(itemId));
    this.publishItems(itemIds, 'remote');
  }

  /** Handles a 409 for `op`. `serverItem` is null when the server has no such item. */
  resolveConflict(op: QueuedOp, serverItem: CanvasItem | null): void {
    if (!this.queue.hasOp(op.id)) {
      return;
    }
    this.conflicts.emit();
    if (serverItem === null) {
      this.recoverMissingItems([op.itemId]);
      return;
    }
    this.confirmedItems.storeItem(serverItem);
    this.rebaseItemOps(op.itemId);
    this.publishItems([op.itemId], 'remote');
  }

  /** Rebases the sent `ops` that are certain to conflict, where that is safe, to save a request for each. */
  rebaseNeutralOps(ops: QueuedOp[]): void {
    for (const itemId of new Set(ops.map(op => op.itemId))) {
      const isLive = this.confirmedItems.getItem(itemId)?.deleted === false;
      if (
        isLive &&
        this.hasOutdatedOps(itemId) &&
        this.queue.getItemOps(itemId).every(isRebaseNeutral)
      ) {
        this.rebaseItemOps(itemId);
      }
    }
  }

  /** Stores `items` from a pull or the socket, which are all changes up to `syncCursor`. */
  receiveItems(items: CanvasItem[], syncCursor: number): void {
    for (const item of items) {
      this.confirmedItems.storeItem(item);
      this.rebaseUnsentOps(item.id);
    }
    this.record.setState(record => ({ syncCursor: Math.max(record.syncCursor, syncCursor) }));
    const itemIds = items.map(item => item.id);
    this.publishItems(itemIds, this.record.getState().isCached ? 'remote' : 'load');
  }

  setOpsRejected(ops: QueuedOp[], isRejected: boolean): void {
    const queuedOps = ops.filter(op => this.queue.hasOp(op.id));
    queuedOps.forEach(op => this.queue.putOp({ ...op, isRejected }));
    this.publishOpCounts();
  }

  discardOps(ops: QueuedOp[]): void {
    const itemIds = new Set(ops.map(op => op.itemId));
    ops.forEach(op => this.queue.removeOp(op));
    itemIds.forEach(itemId => this.rebaseItemOps(itemId));
    this.publishItems(itemIds, 'remote');
  }

  addLostTexts(lostTexts: LostText[]): void {
    if (lostTexts.length > 0) {
      this.record.setState(record => ({ lostTexts: [...record.lostTexts, ...lostTexts] }));
    }
  }

  /** Invalidates every stored revision after a server restore. The items stay visible meanwhile. */
  startReload(dataEpoch: string | null): void {
    this.queue.getAllOps().forEach(op => this.queue.putOp({ ...op, baseRevision: 0 }));
    const generation = this.record.getState().generation + 1;
    this.record.setState({ dataEpoch, generation, syncCursor: 0, isReloading: true });
  }

  /** Returns the items from before the last restore that the reload has not replaced. */
  getStaleItemIds(): string[] {
    return this.confirmedItems.getStaleItemIds();
  }

  /** Moves items that the server lacks off the board, with their queued edits applied. */
  recoverMissingItems(itemIds: string[]): void {
    const missingItemIds = itemIds.filter(itemId => !this.confirmedItems.getItem(itemId)?.revision);
    let { recoveredItemCount } = this.record.getState();
    for (const itemId of missingItemIds) {
      this.confirmedItems.removeItem(itemId);
      if (this.queue.getFirstItemOp(itemId)?.kind === 'create') {
        continue;
      }
      this.queue.replaceItemOps(itemId, []);
      const item = this.visibleItems.getItem(itemId);
      if (item) {
        this.tables.recoveredItems.putRecord(generateId(), item);
        recoveredItemCount += 1;
      }
    }
    this.record.setState({ recoveredItemCount });
    this.publishItems(missingItemIds, 'remote');
  }

  private acceptOp(op: QueuedOp, revision: number): void {
    const confirmedItem = this.confirmedItems.getItem(op.itemId);
    const acceptedItem = this.applyOwnOp(confirmedItem, op);
    if (acceptedItem && revision > (confirmedItem?.revision ?? 0)) {
      this.confirmedItems.storeItem({ ...acceptedItem, revision });
    }
    this.queue.removeOp(op);
    // The server reads only the first `baseRevision` of an item in a batch.
    const nextOp = this.queue.getFirstItemOp(op.itemId);
    if (nextOp) {
      this.queue.putOp({ ...nextOp, baseRevision: revision });
    }
  }

  private hasOutdatedOps(itemId: string): boolean {
    const firstOp = this.queue.getFirstItemOp(itemId);
    return (
      firstOp !== undefined &&
      firstOp.baseRevision < (this.confirmedItems.getItem(itemId)?.revision ?? 0)
    );
  }

  /** A sent op waits for its response, because the newer item may be the result of that op. */
  private rebaseUnsentOps(itemId: string): void {
    if (this.hasOutdatedOps(itemId) && this.queue.getFirstItemOp(itemId)?.attempts === 0) {
      this.rebaseItemOps(itemId);
      this.conflicts.emit();
    }
  }

  private rebaseItemOps(itemId: string): void {
    const result = rebaseOps(this.queue.getItemOps(itemId), this.confirmedItems.getItem(itemId));
    this.queue.replaceItemOps(itemId, result.ops);
    this.addLostTexts(result.lostTexts);
  }

  private applyOwnOp(item: CanvasItem | null, op: QueuedOp): CanvasItem | null {
    return applyOp(item, op, {
      projectId: op.projectId,
      userId: this.user.id,
      displayName: this.user.displayName,
      updatedAt: op.createdAt,
      revision: item?.revision ?? 0,
    });
  }

  /** Applies the queued ops of `itemIds` to their confirmed items, and notifies subscribers. */
  private publishItems(itemIds: Iterable<string>, origin: ItemChange['origin']): void {
    for (const itemId of itemIds) {
      const item = this.queue
        .getItemOps(itemId)
        .reduce(
          (baseItem, op) => this.applyOwnOp(baseItem, op),
          this.confirmedItems.getItem(itemId),
        );
      this.visibleItems.setItem(itemId, item);
    }
    this.publishOpCounts();
    this.visibleItems.emitChanges(origin);
  }

  private publishOpCounts(): void {
    const pendingOpCount = this.queue.countOps();
    const rejectedOpCount = this.queue.getRejectedOps().length;
    const record = this.record.getState();
    if (record.pendingOpCount !== pendingOpCount || record.rejectedOpCount !== rejectedOpCount) {
      this.record.setState({ pendingOpCount, rejectedOpCount });
    }
  }
}
