import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { generateId } from '../../../shared/utils/generateId';
import { getReplacedValues } from '../queue/mapPatchFields';
import { findDeletedText } from '../queue/rebaseOps';
import type { QueuedOp } from '../storage/records';
import type { ProjectReplica } from './ProjectReplica';

function buildQueuedOp(replica: ProjectReplica, edit: ItemEdit, isUndo: boolean): QueuedOp {
  const liveItem = replica.visibleItems.getItem(edit.itemId);
  return {
    ...edit,
    id: generateId(),
    projectId: replica.record.getState().project.id,
    baseRevision: replica.confirmedItems.getRevision(edit.itemId),
    createdAt: new Date().toISOString(),
    attempts: 0,
    sequence: replica.queue.getNextSequence(),
    replacedValues: liveItem ? getReplacedValues(liveItem, edit.payload) : {},
    isUndo,
    isRejected: false,
  };
}

/** Queues an op for each edit, except a create of a live item and a change of an item that is not live. */
export function queueEdits(replica: ProjectReplica, edits: ItemEdit[], isUndo: boolean): void {
  const { queue, confirmedItems, visibleItems } = replica;
  for (const edit of edits) {
    const op = buildQueuedOp(replica, edit, isUndo);
    const liveItem = visibleItems.getItem(op.itemId);
    const confirmedItem = confirmedItems.getItem(op.itemId);
    const isApplicable = op.kind === 'create' ? liveItem === undefined : liveItem !== undefined;
    if (isApplicable) {
      queue.putOp(op);
      visibleItems.setItem(op.itemId, replica.applyQueuedOp(liveItem ?? confirmedItem, op));
    } else if (confirmedItem?.deleted) {
      replica.addLostTexts(findDeletedText([op], confirmedItem));
    }
  }
  replica.publishChanges('local');
}

export function setOpsRejected(
  replica: ProjectReplica,
  ops: QueuedOp[],
  isRejected: boolean,
): void {
  // A sent copy lacks the `baseRevision` that an accepted op of the same batch has set since.
  replica.queue.findOps(ops).forEach(op => replica.queue.putOp({ ...op, isRejected }));
  replica.publishChanges('local');
}

/** Removes `ops`, and the later ops of their items that depend on them. */
export function discardOps(replica: ProjectReplica, ops: QueuedOp[]): void {
  const itemIds = new Set(ops.map(op => op.itemId));
  ops.forEach(op => replica.queue.removeOp(op));
  itemIds.forEach(itemId => replica.rebaseItemOps(itemId));
  replica.refreshItems(itemIds, 'remote');
}
