import RBush from 'rbush';
import { getBoundsCenter, isPointInBounds } from '../geometry/bounds';
import { getBoxBounds, getBoxCorners, isPointInBox } from '../geometry/boxes';
import type { Bounds, Point } from '../geometry/types';
import { classifyItem, type BoardItem, type FrameItem } from '../protocol/boardItems';
import type { CanvasItem } from '../protocol/items';
import { getAttachedItemIds, isArrowItem, type ArrowItem } from './arrows';
import { getItemBounds } from './itemBounds';
import { comparePaintOrder } from './paintOrder';

/** New items go beyond the `z` range, where the server accepts only safe integers. */
const MAX_TRACKED_Z = 2 ** 52;

/** An item with the bounds under which the R-tree holds it. */
export interface SceneEntry extends Bounds {
  item: BoardItem;
}

/** A node of the tree as `RBush.toJSON` exports it. */
interface TreeNode extends Bounds {
  children: (TreeNode | SceneEntry)[];
}

type ItemPredicate = (item: BoardItem) => boolean;

function hasMatchAtPoint(
  node: TreeNode | SceneEntry,
  point: Point,
  isMatch: ItemPredicate,
): boolean {
  return 'item' in node
    ? isMatch(node.item)
    : node.children.some(
        child => isPointInBounds(point, child) && hasMatchAtPoint(child, point, isMatch),
      );
}

function comparePresentationOrder(first: FrameItem, second: FrameItem): number {
  const firstIndex = first.content.presentationIndex ?? Number.MAX_SAFE_INTEGER;
  const secondIndex = second.content.presentationIndex ?? Number.MAX_SAFE_INTEGER;
  return firstIndex - secondIndex || comparePaintOrder(first, second);
}

/** The live items of one project, indexed by id and by position. */
export class Scene {
  private readonly itemsById = new Map<string, BoardItem>();
  private readonly entriesById = new Map<string, SceneEntry>();
  private readonly tree = new RBush<SceneEntry>();
  private readonly frames = new Set<FrameItem>();
  private readonly arrowsByTargetId = new Map<string, Set<ArrowItem>>();
  private minZ = 0;
  private maxZ = 0;

  constructor(items: readonly CanvasItem[] = []) {
    this.applyChanges(items, []);
  }

  /** Returns the old and the new entry of each affected item, attached arrows included. */
  applyChanges(
    changedItems: readonly CanvasItem[],
    removedItemIds: readonly string[],
  ): SceneEntry[] {
    removedItemIds.forEach(itemId => this.removeItem(itemId));
    for (const item of changedItems) {
      this.removeItem(item.id);
      this.addItem(classifyItem(item));
    }

    const affectedIds = new Set([...removedItemIds, ...changedItems.map(item => item.id)]);
    for (const itemId of affectedIds) {
      this.arrowsByTargetId.get(itemId)?.forEach(arrow => affectedIds.add(arrow.id));
    }
    return this.reindexItems(affectedIds);
  }

  getItem(itemId: string): BoardItem | undefined {
    return this.itemsById.get(itemId);
  }

  /** Returns all items in no particular order. */
  getItems(): BoardItem[] {
    return Array.from(this.itemsById.values());
  }

  getItemCount(): number {
    return this.itemsById.size;
  }

  /** Returns a range that contains every `z` within MAX_TRACKED_Z. It does not shrink when items are removed. */
  getZRange(): { minZ: number; maxZ: number } {
    return { minZ: this.minZ, maxZ: this.maxZ };
  }

  /** Returns null for an empty scene. */
  getContentBounds(): Bounds | null {
    if (this.itemsById.size === 0) {
      return null;
    }
    const { minX, minY, maxX, maxY } = this.getRootNode();
    return { minX, minY, maxX, maxY };
  }

  hasItemsInBounds(bounds: Bounds): boolean {
    return this.tree.collides(bounds);
  }

  /** Tests the items whose bounds contain `point`. Unlike a search, it stops at the first match. */
  hasItemAtPoint(point: Point, isMatch: ItemPredicate): boolean {
    return hasMatchAtPoint(this.getRootNode(), point, isMatch);
  }

  findEntriesInBounds(bounds: Bounds): SceneEntry[] {
    return this.tree.search(bounds);
  }

  /** Returns the items whose drawn bounds overlap `bounds`, in no particular order. */
  findItemsInBounds(bounds: Bounds): BoardItem[] {
    return this.tree.search(bounds).map(entry => entry.item);
  }

  /** Returns, in paint order, the items centred in `frame` and the frames entirely inside it. */
  findItemsInFrame(frame: FrameItem): BoardItem[] {
    return this.tree
      .search(getBoxBounds(frame))
      .filter(entry =>
        entry.item.type === 'frame'
          ? getBoxCorners(entry.item).every(corner => isPointInBox(corner, frame))
          : isPointInBox(getBoundsCenter(entry), frame),
      )
      .map(entry => entry.item)
      .filter(item => item.id !== frame.id)
      .sort(comparePaintOrder);
  }

  /** Returns the frames in presentation order. Those with no `presentationIndex` come last. */
  getFrames(): FrameItem[] {
    return Array.from(this.frames).sort(comparePresentationOrder);
  }

  getAttachedArrows(itemId: string): ArrowItem[] {
    return Array.from(this.arrowsByTargetId.get(itemId) ?? []);
  }

  private getRootNode(): TreeNode {
    // RBush's types declare the result as `any`.
    return this.tree.toJSON() as TreeNode;
  }

  private addItem(item: BoardItem): void {
    this.itemsById.set(item.id, item);
    if (Math.abs(item.z) <= MAX_TRACKED_Z) {
      this.minZ = Math.min(this.minZ, item.z);
      this.maxZ = Math.max(this.maxZ, item.z);
    }
    if (item.type === 'frame') {
      this.frames.add(item);
    } else if (isArrowItem(item)) {
      for (const targetId of getAttachedItemIds(item)) {
        const arrows = this.arrowsByTargetId.get(targetId) ?? new Set();
        this.arrowsByTargetId.set(targetId, arrows.add(item));
      }
    }
  }

  private removeItem(itemId: string): void {
    const item = this.itemsById.get(itemId);
    if (!item) {
      return;
    }
    this.itemsById.delete(itemId);
    if (item.type === 'frame') {
      this.frames.delete(item);
    } else if (isArrowItem(item)) {
      for (const targetId of getAttachedItemIds(item)) {
        this.arrowsByTargetId.get(targetId)?.delete(item);
      }
    }
  }

  private reindexItems(itemIds: Set<string>): SceneEntry[] {
    const oldEntries: SceneEntry[] = [];
    const newEntries: SceneEntry[] = [];
    for (const itemId of itemIds) {
      const oldEntry = this.entriesById.get(itemId);
      if (oldEntry) {
        this.tree.remove(oldEntry);
        this.entriesById.delete(itemId);
        oldEntries.push(oldEntry);
      }
      const item = this.itemsById.get(itemId);
      if (item) {
        const { minX, minY, maxX, maxY } = getItemBounds(item, this);
        const newEntry = { minX, minY, maxX, maxY, item };
        this.entriesById.set(itemId, newEntry);
        newEntries.push(newEntry);
      }
    }
    this.tree.load(newEntries);
    return [...oldEntries, ...newEntries];
  }
}
