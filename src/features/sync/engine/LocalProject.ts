import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit, ItemPatch } from '@inkhall/core/protocol/ops';
import { uniq } from 'es-toolkit';
import { findEditRefusal } from '../replica/editRefusals';
import { getTypedText } from '../queue/lostText';
import { OpSender } from '../queue/OpSender';
import { discardOps, queueEdits } from '../replica/localEdits';
import { ProjectReplica } from '../replica/ProjectReplica';
import {
  createProjectTables,
  type ProjectRecordStore,
  type ProjectTables,
  type QueuedOp,
} from '../storage/records';
import { TEXT_DRAFT_KEY, type EditOptions, type LocalWork, type ProjectLocalState } from '../types';
import type { SyncServices } from './syncServices';

interface LocalWorkSnapshot {
  items: CanvasItem[];
  /** Discards the work in this snapshot, but none that was added since. */
  discard(): void;
}

/** The part of a project that outlives a session: its replica, its sender and its local values. */
export class LocalProject implements ProjectLocalState {
  readonly projectId: string;
  readonly replica: ProjectReplica;
  readonly sender: OpSender;
  /** A stopped project writes nothing, because its rows may have been deleted. */
  isStopped = false;
  private readonly tables: ProjectTables;
  private readonly valuesByKey = new Map<string, unknown>();

  constructor(
    private readonly services: SyncServices,
    record: ProjectRecordStore,
  ) {
    const { accountKey, user } = services.account;
    this.projectId = record.getState().project.id;
    this.tables = createProjectTables(services.database, { accountKey, projectId: this.projectId });
    this.replica = new ProjectReplica(record, this.tables, user);
    this.sender = new OpSender(services, this.replica);
  }

  async loadFromDisk(): Promise<void> {
    const [values] = await Promise.all([
      this.tables.localValues.readAllRecords(),
      this.replica.loadQueue(),
    ]);
    values.forEach(({ key, value }) => this.valuesByKey.set(key, value));
  }

  getValue(key: string): unknown {
    return this.valuesByKey.get(key);
  }

  setValue(key: string, value: unknown): void {
    if (this.isStopped) {
      return;
    }
    if (value === null) {
      this.valuesByKey.delete(key);
      this.tables.localValues.deleteRecord(key);
    } else {
      this.valuesByKey.set(key, value);
      this.tables.localValues.putRecord(key, { key, value });
    }
    if (key === TEXT_DRAFT_KEY) {
      this.replica.record.setState({ hasTextDraft: value !== null });
    }
  }

  queueEdits(edits: ItemEdit[], { isUndo = false }: EditOptions = {}): void {
    if (!this.isStopped) {
      queueEdits(this.replica, edits, isUndo);
      this.sender.flushQueue();
    }
  }

  async updateItem(itemId: string, payload: ItemPatch): Promise<boolean> {
    const edits: ItemEdit[] = [{ kind: 'update', itemId, payload }];
    await this.replica.loadItems([itemId]);
    const isItemLive = this.replica.visibleItems.getItem(itemId) !== undefined;
    if (this.isStopped || !isItemLive || findEditRefusal(this.replica, edits) !== null) {
      return false;
    }
    this.queueEdits(edits);
    return this.services.database.tryCommitWrites();
  }

  countLocalWork(work: LocalWork): number {
    return work === 'recoveredItems'
      ? this.replica.record.getState().recoveredItemCount
      : this.getOps(work).length;
  }

  async readLocalWork(work: LocalWork): Promise<LocalWorkSnapshot> {
    return work === 'recoveredItems'
      ? this.readRecoveredWork()
      : this.getUnsentWork(this.getOps(work));
  }

  discardLocalWork(work: LocalWork): void {
    if (work === 'recoveredItems') {
      this.discardRecoveredItems(this.countLocalWork(work));
    } else {
      this.discardOps(this.getOps(work));
    }
  }

  stop(): void {
    this.isStopped = true;
    this.sender.stop();
  }

  /** A rejected create takes the later ops of its item with it. */
  private getOps(work: Exclude<LocalWork, 'recoveredItems'>): QueuedOp[] {
    const { queue } = this.replica;
    return work === 'pendingOps'
      ? queue.getAllOps()
      : queue
          .getRejectedOps()
          .flatMap(op => (op.kind === 'create' ? queue.getItemOps(op.itemId) : op));
  }

  /** Another user's item counts as this user's work only when a queued op types text into it. */
  private getUnsentWork(ops: QueuedOp[]): LocalWorkSnapshot {
    const { queue, visibleItems } = this.replica;
    const isOwnWork = (item: CanvasItem): boolean =>
      item.createdBy === this.services.account.user.id ||
      queue.getItemOps(item.id).some(op => getTypedText(op.payload) !== null);
    const items = visibleItems.findItems(uniq(ops.map(op => op.itemId))).filter(isOwnWork);
    return { items, discard: () => this.discardOps(ops) };
  }

  private async readRecoveredWork(): Promise<LocalWorkSnapshot> {
    await this.services.database.commitWrites();
    const items = await this.tables.recoveredItems.readAllRecords();
    return { items, discard: () => this.discardRecoveredItems(items.length) };
  }

  private discardOps(ops: QueuedOp[]): void {
    if (!this.isStopped) {
      discardOps(this.replica, ops);
      this.sender.resumeQueue();
    }
  }

  /** Does nothing when a further restore has changed the count from `expectedItemCount`. */
  private discardRecoveredItems(expectedItemCount: number): void {
    const { record } = this.replica;
    if (!this.isStopped && record.getState().recoveredItemCount === expectedItemCount) {
      this.tables.recoveredItems.deleteAllRecords();
      record.setState({ recoveredItemCount: 0 });
    }
  }
}
