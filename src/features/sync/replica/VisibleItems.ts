import type { CanvasItem } from '@inkhall/core/protocol/items';
import { createEmitter } from '../../../shared/utils/emitter';
import type { ItemChange } from '../types';

const DRAWN_FIELDS = [
  'x',
  'y',
  'w',
  'h',
  'rotation',
  'z',
  'type',
  'createdByName',
  'style',
  'content',
] as const;

/**
 * Compares as JSON, which is several times faster than a deep comparison of stroke points.
 * A different key order only causes a needless redraw.
 */
function hasSameAppearance(first: CanvasItem, second: CanvasItem): boolean {
  return DRAWN_FIELDS.every(
    field =>
      first[field] === second[field] ||
      JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}

/** The live items as the canvas shows them. It collects changes until `emitChanges`. */
export class VisibleItems {
  readonly changes = createEmitter<ItemChange>();
  private itemsById = new Map<string, CanvasItem>();
  private readonly changedItemIds = new Set<string>();

  getItem(itemId: string): CanvasItem | undefined {
    return this.itemsById.get(itemId);
  }

  getItems(): Iterable<CanvasItem> {
    return this.itemsById.values();
  }

  countItems(): number {
    return this.itemsById.size;
  }

  /** A tombstone or null removes the item. */
  setItem(itemId: string, item: CanvasItem | null): void {
    const previousItem = this.itemsById.get(itemId);
    if (item && !item.deleted) {
      this.itemsById.set(itemId, item);
      if (!previousItem || !hasSameAppearance(previousItem, item)) {
        this.changedItemIds.add(itemId);
      }
    } else if (previousItem) {
      this.itemsById.delete(itemId);
      this.changedItemIds.add(itemId);
    }
  }

  emitChanges(origin: ItemChange['origin']): void {
    if (this.changedItemIds.size === 0) {
      return;
    }
    const itemIds = [...this.changedItemIds];
    this.changedItemIds.clear();
    this.changes.emit({
      changedItems: this.findItems(itemIds),
      removedItemIds: itemIds.filter(itemId => !this.itemsById.has(itemId)),
      origin,
    });
  }

  /** Returns the live items among `itemIds`. */
  findItems(itemIds: string[]): CanvasItem[] {
    return itemIds.flatMap(itemId => this.itemsById.get(itemId) ?? []);
  }

  /** Frees the memory of every item except `itemIds`, without emitting a change. */
  retainItems(itemIds: string[]): void {
    this.itemsById = new Map(this.findItems(itemIds).map(item => [item.id, item]));
  }
}
