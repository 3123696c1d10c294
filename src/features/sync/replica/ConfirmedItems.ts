import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { RecordTable } from '../../../shared/database/RecordTable';
import type { ItemRecord, ProjectRecordStore } from '../storage/records';

/**
 * The server's items of one project, tombstones included. An item from before a restore is
 * stale: it reads as revision 0, so that any item from the restored server replaces it.
 */
export class ConfirmedItems {
  private recordsById = new Map<string, ItemRecord>();

  constructor(
    private readonly table: RecordTable<ItemRecord>,
    private readonly projectRecord: ProjectRecordStore,
  ) {}

  getItem(itemId: string): CanvasItem | null {
    const record = this.recordsById.get(itemId);
    if (!record) {
      return null;
    }
    return record.generation === this.getGeneration()
      ? record.item
      : { ...record.item, revision: 0 };
  }

  /** Returns 0 for a stale or unknown item. */
  getRevision(itemId: string): number {
    return this.getItem(itemId)?.revision ?? 0;
  }

  getStaleItemIds(): string[] {
    const generation = this.getGeneration();
    const records = [...this.recordsById.values()];
    return records.filter(record => record.generation !== generation).map(({ item }) => item.id);
  }

  /** Stores `item` unless a higher revision of it is stored. */
  storeItem(item: CanvasItem): void {
    if (item.revision >= this.getRevision(item.id)) {
      const record = { generation: this.getGeneration(), item };
      this.recordsById.set(item.id, record);
      this.table.putRecord(item.id, record);
    }
  }

  removeItem(itemId: string): void {
    this.recordsById.delete(itemId);
    this.table.deleteRecord(itemId);
  }

  async loadItems(itemIds: string[]): Promise<void> {
    this.addLoadedRecords(await this.table.readRecords(itemIds));
  }

  /** Calls `onPage` with the ids that each page adds to memory, and the progress from 0 to 1. */
  async loadAllItems(
    onPage: (itemIds: string[], progress: number) => void,
    signal: AbortSignal,
  ): Promise<void> {
    const totalCount = await this.table.countRecords();
    let loadedCount = 0;
    await this.table.readPages(records => {
      loadedCount += records.length;
      onPage(this.addLoadedRecords(records), Math.min(loadedCount / totalCount, 1));
    }, signal);
  }

  /** Frees the memory of every item except `itemIds`. The rows stay on disk. */
  retainItems(itemIds: string[]): void {
    const records = itemIds.flatMap(itemId => this.recordsById.get(itemId) ?? []);
    this.recordsById = new Map(records.map(record => [record.item.id, record]));
  }

  /** An item in memory is never older than its row, so the row is skipped. */
  private addLoadedRecords(records: ItemRecord[]): string[] {
    const newRecords = records.filter(({ item }) => !this.recordsById.has(item.id));
    newRecords.forEach(record => this.recordsById.set(record.item.id, record));
    return newRecords.map(({ item }) => item.id);
  }

  private getGeneration(): number {
    return this.projectRecord.getState().generation;
  }
}
