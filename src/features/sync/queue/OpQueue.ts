import { MAX_BATCH_BYTES, countJsonBytes } from '@inkhall/core/protocol/limits';
import type { RecordTable } from '../../../shared/database/RecordTable';
import type { ProjectRecordStore, QueuedOp } from '../storage/records';

/** A phone needs more than 50 ms to serialise a batch of MAX_BATCH_BYTES. */
const TARGET_BATCH_BYTES = MAX_BATCH_BYTES / 2;

/** The pending ops of one project, in order and indexed by item. Every change is written to disk. */
export class OpQueue {
  private readonly opsById = new Map<string, QueuedOp>();
  private readonly opsByItemId = new Map<string, Map<string, QueuedOp>>();
  private readonly rejectedOpsById = new Map<string, QueuedOp>();
  private lastSequence = 0;

  constructor(
    private readonly table: RecordTable<QueuedOp>,
    private readonly projectRecord: ProjectRecordStore,
  ) {}

  async loadOps(): Promise<void> {
    const ops = await this.table.readAllRecords();
    ops.sort((first, second) => first.sequence - second.sequence);
    const { lastSentSequence } = this.projectRecord.getState();
    ops.forEach(op => this.indexOp({ ...op, attempts: op.sequence <= lastSentSequence ? 1 : 0 }));
    this.lastSequence = Math.max(this.lastSequence, lastSentSequence);
  }

  countOps(): number {
    return this.opsById.size;
  }

  getNextSequence(): number {
    return this.lastSequence + 1;
  }

  hasOp(opId: string): boolean {
    return this.opsById.has(opId);
  }

  /** Returns the current version of those of `ops` that are still queued. */
  findOps(ops: QueuedOp[]): QueuedOp[] {
    return ops.flatMap(op => this.opsById.get(op.id) ?? []);
  }

  getAllOps(): QueuedOp[] {
    return [...this.opsById.values()];
  }

  getRejectedOps(): QueuedOp[] {
    return [...this.rejectedOpsById.values()];
  }

  getItemIds(): string[] {
    return [...this.opsByItemId.keys()];
  }

  getItemOps(itemId: string): QueuedOp[] {
    const itemOps = this.opsByItemId.get(itemId);
    return itemOps ? [...itemOps.values()] : [];
  }

  getFirstItemOp(itemId: string): QueuedOp | undefined {
    return this.opsByItemId.get(itemId)?.values().next().value;
  }

  /** Returns the next ops to send, within the batch limits. The ops of an item with a rejected op wait. */
  getNextBatch(maxOpCount: number): QueuedOp[] {
    const blockedItemIds = new Set(this.getRejectedOps().map(op => op.itemId));
    const batch: QueuedOp[] = [];
    let byteCount = 0;
    for (const op of this.opsById.values()) {
      if (blockedItemIds.has(op.itemId)) {
        continue;
      }
      byteCount += countJsonBytes(op);
      if (batch.length === maxOpCount || (batch.length > 0 && byteCount > TARGET_BATCH_BYTES)) {
        break;
      }
      batch.push(op);
    }
    return batch;
  }

  /** Counts an attempt for each of `ops` and returns them. On disk only `lastSentSequence` changes, which saves rewriting them. */
  markOpsSent(ops: QueuedOp[]): QueuedOp[] {
    const sentOps = ops.map(op => ({ ...op, attempts: op.attempts + 1 }));
    sentOps.forEach(op => this.indexOp(op));
    this.projectRecord.setState(({ lastSentSequence }) => ({
      lastSentSequence: Math.max(lastSentSequence, ...ops.map(op => op.sequence)),
    }));
    return sentOps;
  }

  /** Appends `op`, or replaces the op with the same id at its position. */
  putOp(op: QueuedOp): void {
    this.indexOp(op);
    this.table.putRecord(op.id, op);
  }

  removeOp({ id, itemId }: QueuedOp): void {
    const itemOps = this.opsByItemId.get(itemId);
    itemOps?.delete(id);
    if (itemOps?.size === 0) {
      this.opsByItemId.delete(itemId);
    }
    this.opsById.delete(id);
    this.rejectedOpsById.delete(id);
    this.table.deleteRecord(id);
  }

  /** Replaces the ops of `itemId` by `ops`, which are changed versions of some of them. */
  replaceItemOps(itemId: string, ops: QueuedOp[]): void {
    const remainingOpIds = new Set(ops.map(op => op.id));
    const droppedOps = this.getItemOps(itemId).filter(op => !remainingOpIds.has(op.id));
    droppedOps.forEach(op => this.removeOp(op));
    ops.forEach(op => this.putOp(op));
  }

  private indexOp(op: QueuedOp): void {
    const itemOps = this.opsByItemId.get(op.itemId) ?? new Map<string, QueuedOp>();
    this.opsByItemId.set(op.itemId, itemOps.set(op.id, op));
    this.opsById.set(op.id, op);
    if (op.isRejected) {
      this.rejectedOpsById.set(op.id, op);
    } else {
      this.rejectedOpsById.delete(op.id);
    }
    this.lastSequence = Math.max(this.lastSequence, op.sequence);
  }
}
