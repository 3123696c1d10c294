import { getItemFields, type CanvasItem, type ItemFields } from './items';
import type { ItemEdit, ItemPatch, Op } from './ops';
import type { JsonObject } from './scalars';

/** The values of the item fields that no payload can set. */
export interface OpContext {
  projectId: string;
  userId: string;
  displayName: string;
  updatedAt: string;
  revision: number;
}

/** Returns whether the server answers `op` with 409, given the stored `item` (null when there is none). */
export function isOpInConflict(
  item: CanvasItem | null,
  op: Pick<Op, 'kind' | 'baseRevision'>,
): boolean {
  const isItemLive = item !== null && !item.deleted;
  const requiresLiveItem = op.kind !== 'create';
  return isItemLive !== requiresLiveItem || op.baseRevision !== (item?.revision ?? 0);
}

function mergeKeys(target: JsonObject, changes: JsonObject | undefined): JsonObject {
  if (changes === undefined) {
    return target;
  }
  const mergedEntries = Object.entries({ ...target, ...changes });
  return Object.fromEntries(mergedEntries.filter(([key]) => changes[key] !== null));
}

/** Returns a copy of `item` with `patch` applied. An untouched `style` or `content` keeps its identity. */
export function applyPatch<Item extends ItemFields>(item: Item, patch: ItemPatch): Item {
  return {
    ...item,
    ...patch,
    style: mergeKeys(item.style, patch.style),
    content: mergeKeys(item.content, patch.content),
  };
}

/**
 * Returns `item` after `op`, without checking revisions. An update or delete of a
 * missing item or a tombstone changes nothing, and a restored item keeps its author.
 */
export function applyOp(
  item: CanvasItem | null,
  op: ItemEdit,
  context: OpContext,
): CanvasItem | null {
  const { updatedAt, revision } = context;
  if (op.kind === 'create') {
    return {
      ...getItemFields(op.payload),
      id: op.itemId,
      projectId: context.projectId,
      createdBy: item ? item.createdBy : context.userId,
      createdByName: item ? item.createdByName : context.displayName,
      updatedAt,
      deleted: false,
      revision,
    };
  }
  if (item === null || item.deleted) {
    return item;
  }
  if (op.kind === 'delete') {
    return { ...item, deleted: true, updatedAt, revision };
  }
  return { ...applyPatch(item, op.payload), updatedAt, revision };
}
