import { applyPatch } from '@inkhall/core/protocol/applyOp';
import { MAX_LIVE_ITEMS } from '@inkhall/core/protocol/limits';
import { findExceededOpLimit } from '@inkhall/core/protocol/opLimits';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { canWriteProject } from '../canWriteProject';
import { collectLostText, getTypedText } from '../queue/lostText';
import type { ProjectReplica } from './ProjectReplica';
import type { EditRefusal, LostText } from '../types';

const ITEM_COUNT_CHANGE_BY_KIND = { create: 1, update: 0, delete: -1 };

/** Returns why the server would refuse `edits`, or null. */
export function findEditRefusal(replica: ProjectReplica, edits: ItemEdit[]): EditRefusal | null {
  if (!canWriteProject(replica.record.getState())) {
    return 'readOnly';
  }
  let itemCount = replica.visibleItems.countItems();
  for (const edit of edits) {
    itemCount += ITEM_COUNT_CHANGE_BY_KIND[edit.kind];
    const isProjectFull = edit.kind === 'create' && itemCount > MAX_LIVE_ITEMS;
    const refusal = isProjectFull ? 'MAX_LIVE_ITEMS' : findExceededOpLimit(edit);
    if (refusal) {
      return refusal;
    }
  }
  return null;
}

/** Returns the text in `edits`, which the user was typing when write access ended. */
export function collectRefusedTexts(replica: ProjectReplica, edits: ItemEdit[]): LostText[] {
  return edits.flatMap(edit => {
    const item = edit.kind === 'create' ? edit.payload : replica.visibleItems.getItem(edit.itemId);
    const hasText = getTypedText(edit.payload) !== null;
    return item && hasText ? collectLostText(applyPatch(item, edit.payload), 'readOnly') : [];
  });
}
