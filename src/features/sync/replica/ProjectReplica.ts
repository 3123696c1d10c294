import type { User } from '@inkhall/core/protocol/accounts';
import { applyOp } from '@inkhall/core/protocol/applyOp';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import { createEmitter } from '../../../shared/utils/emitter';
import { generateId } from '../../../shared/utils/generateId';
import { OpQueue } from '../queue/OpQueue';
import { rebaseOps } from '../queue/rebaseOps';
import type { ProjectRecordStore, ProjectTables, QueuedOp } from '../storage/records';
import type { ItemChange, LostText } from '../types';
import { ConfirmedItems } from './ConfirmedItems';
import { VisibleItems } from './VisibleItems';

/**
 * This device's copy of one project: the confirmed items, the op queue, and the visible items
 * that result. The rules that change it are in localEdits, serverEvents and serverRestore.
 * Each rule is synchronous, so its writes share one transaction.
 *
 * The items that have queued ops are always in memory; the others only while the project is open.
 */
export class ProjectReplica {
  readonly queue: OpQueue;
  readonly confirmedItems: ConfirmedItems;
  readonly visibleItems = new VisibleItems();
  readonly conflicts = createEmitter<void>();
  /** The revision of this device's latest accepted op, which the sync cursor has to reach. */
  lastAcceptedRevision = 0;

  constructor(
    readonly record: ProjectRecordStore,
    private readonly tables: ProjectTables,
    private readonly user: User,
  ) {
    this.queue = new OpQueue(tables.pendingOps, record);
    this.confirmedItems = new ConfirmedItems(tables.items, record);
  }

  async loadQueue(): Promise<void> {
    await this.queue.loadOps();
    await this.loadItems(this.queue.getItemIds());
  }

  async loadItems(itemIds: string[]): Promise<void> {
    await this.confirmedItems.loadItems(itemIds);
    this.refreshItems(itemIds, 'load');
  }

  loadAllItems(onProgress: (progress: number) => void, signal: AbortSignal): Promise<void> {
    return this.confirmedItems.loadAllItems((itemIds, progress) => {
      this.refreshItems(itemIds, 'load');
      onProgress(progress);
    }, signal);
  }

  unloadItems(): void {
    this.confirmedItems.retainItems(this.queue.getItemIds());
    this.visibleItems.retainItems(this.queue.getItemIds());
  }

  /** Returns `item` after `op`, with its revision unchanged. */
  applyQueuedOp(item: CanvasItem | null, op: QueuedOp): CanvasItem | null {
    return applyOp(item, op, {
      projectId: op.projectId,
      userId: this.user.id,
      displayName: this.user.displayName,
      updatedAt: op.createdAt,
      revision: item?.revision ?? 0,
    });
  }

  /** Rebases the queued ops of `itemId` on its confirmed item. */
  rebaseItemOps(itemId: string): void {
    const ops = this.queue.getItemOps(itemId);
    const confirmedItem = this.confirmedItems.getItem(itemId);
    // A restore resets `baseRevision`, which hides that a queued undo was meant for this tombstone.
    if (
      confirmedItem?.deleted &&
      ops[0]?.baseRevision === 0 &&
      ops.some(op => op.kind === 'create')
    ) {
      this.addRecoveredItems([itemId]);
    }
    const result = rebaseOps(ops, confirmedItem);
    this.queue.replaceItemOps(itemId, result.ops);
    this.addLostTexts(result.lostTexts);
  }

  /** Stores a copy of the visible items among `itemIds`, until the user saves or discards it. */
  addRecoveredItems(itemIds: string[]): void {
    const items = this.visibleItems.findItems(itemIds);
    items.forEach(item => this.tables.recoveredItems.putRecord(generateId(), item));
    this.record.setState(({ recoveredItemCount }) => ({
      recoveredItemCount: recoveredItemCount + items.length,
    }));
  }

  addLostTexts(lostTexts: LostText[]): void {
    if (lostTexts.length > 0) {
      this.record.setState(record => ({ lostTexts: [...record.lostTexts, ...lostTexts] }));
    }
  }

  /** Recomputes the visible items of `itemIds` from their confirmed items and queued ops. */
  refreshItems(itemIds: Iterable<string>, origin: ItemChange['origin']): void {
    for (const itemId of itemIds) {
      let item = this.confirmedItems.getItem(itemId);
      for (const op of this.queue.getItemOps(itemId)) {
        item = this.applyQueuedOp(item, op);
      }
      this.visibleItems.setItem(itemId, item);
    }
    this.publishChanges(origin);
  }

  /** Notifies subscribers of the op counts and of the visible items that have changed. */
  publishChanges(origin: ItemChange['origin']): void {
    this.record.setState({
      pendingOpCount: this.queue.countOps(),
      rejectedOpCount: this.queue.getRejectedOps().length,
    });
    this.visibleItems.emitChanges(origin);
  }
}
