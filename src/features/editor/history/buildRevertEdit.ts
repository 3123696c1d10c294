import { classifyItem, isKnownItem } from '@inkhall/core/protocol/boardItems';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit, ItemPatch } from '@inkhall/core/protocol/ops';
import { getItemText } from '@inkhall/core/text/itemText';
import { isEqual, mapValues } from 'es-toolkit';
import { buildCreateEdit, buildDeleteEdit, filterPatch } from '../items/itemEdits';

/** One item before and after one of the user's steps. Undefined means that it was not live. */
export interface ItemTransition {
  itemId: string;
  before: CanvasItem | undefined;
  after: CanvasItem | undefined;
}

/** Returns the patch that turns `after` into `before`, with null for each key that was added. */
function getInversePatch(before: CanvasItem, after: CanvasItem): ItemPatch {
  return {
    ...before,
    style: { ...mapValues(after.style, () => null), ...before.style },
    content: { ...mapValues(after.content, () => null), ...before.content },
  };
}

/**
 * Returns the edit that reverts `transition`, or null when nothing is left to revert. It skips
 * each field that someone else has changed, and an item that someone else has deleted or locked.
 * It never deletes text that someone else has typed.
 */
export function buildRevertEdit(
  { itemId, before, after }: ItemTransition,
  current: CanvasItem | undefined,
): ItemEdit | null {
  if (after === undefined) {
    return before && !current ? buildCreateEdit(before) : null;
  }
  if (!current || !isKnownItem(current) || (current.style.locked && !after.style.locked)) {
    return null;
  }
  if (before === undefined) {
    const hasForeignText = getItemText(current) !== getItemText(classifyItem(after));
    return hasForeignText ? null : buildDeleteEdit(current);
  }
  const payload = filterPatch(
    getInversePatch(before, after),
    readField =>
      !isEqual(readField(before), readField(after)) &&
      isEqual(readField(current), readField(after)),
  );
  return payload && { kind: 'update', itemId, payload };
}
