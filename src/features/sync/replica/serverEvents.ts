import type { CanvasItem } from '@inkhall/core/protocol/items';
import { isRebaseNeutral } from '../queue/rebaseOps';
import type { QueuedOp } from '../storage/records';
import type { ProjectReplica } from './ProjectReplica';
import { recoverMissingItems, startReload } from './serverRestore';

function hasOutdatedOps({ queue, confirmedItems }: ProjectReplica, itemId: string): boolean {
  const firstOp = queue.getFirstItemOp(itemId);
  return firstOp !== undefined && firstOp.baseRevision < confirmedItems.getRevision(itemId);
}

/** A sent op waits for its response instead, because the newer item may be the result of that op. */
function rebaseUnsentOps(replica: ProjectReplica, itemId: string): void {
  if (hasOutdatedOps(replica, itemId) && replica.queue.getFirstItemOp(itemId)?.attempts === 0) {
    replica.rebaseItemOps(itemId);
    replica.conflicts.emit();
  }
}

function acceptOp(replica: ProjectReplica, op: QueuedOp, revision: number): void {
  const { queue, confirmedItems } = replica;
  const acceptedItem = replica.applyQueuedOp(confirmedItems.getItem(op.itemId), op);
  if (acceptedItem && revision > confirmedItems.getRevision(op.itemId)) {
    confirmedItems.storeItem({ ...acceptedItem, revision });
  }
  queue.removeOp(op);
  // The server reads only the first `baseRevision` of each item in a batch.
  const nextOp = queue.getFirstItemOp(op.itemId);
  if (nextOp) {
    queue.putOp({ ...nextOp, baseRevision: revision });
  }
  replica.lastAcceptedRevision = Math.max(replica.lastAcceptedRevision, revision);
}

/** Confirms the leading `ops`, which the server accepted with `revisions`. */
export function acceptOps(replica: ProjectReplica, ops: QueuedOp[], revisions: number[]): void {
  const itemIds = new Set<string>();
  for (const [index, op] of ops.entries()) {
    const revision = revisions[index];
    if (revision !== undefined && replica.queue.hasOp(op.id)) {
      acceptOp(replica, op, revision);
      itemIds.add(op.itemId);
    }
  }
  itemIds.forEach(itemId => rebaseUnsentOps(replica, itemId));
  replica.refreshItems(itemIds, 'remote');
}

/** Handles a 409 for `op`. `serverItem` is null when the server has no such item. */
export function resolveConflict(
  replica: ProjectReplica,
  op: QueuedOp,
  serverItem: CanvasItem | null,
): void {
  if (!replica.queue.hasOp(op.id)) {
    return;
  }
  replica.conflicts.emit();
  if ((serverItem?.revision ?? 0) < op.baseRevision) {
    // A revision only decreases when the server was restored without a new data epoch.
    startReload(replica, replica.record.getState().dataEpoch);
  }
  if (serverItem === null) {
    recoverMissingItems(replica, [op.itemId]);
  } else {
    replica.confirmedItems.storeItem(serverItem);
    replica.rebaseItemOps(op.itemId);
    replica.refreshItems([op.itemId], 'remote');
  }
}

/** Rebases those of the sent `ops` that would conflict next, where that is safe. It saves a request for each. */
export function rebaseNeutralOps(replica: ProjectReplica, ops: QueuedOp[]): void {
  const itemIds = new Set(ops.map(op => op.itemId));
  for (const itemId of itemIds) {
    if (
      hasOutdatedOps(replica, itemId) &&
      replica.queue.getItemOps(itemId).every(isRebaseNeutral)
    ) {
      replica.rebaseItemOps(itemId);
    }
  }
  replica.refreshItems(itemIds, 'remote');
}

/** Stores `items` from a pull or the socket, which complete the changes up to `toRevision`. */
export function receiveItems(
  replica: ProjectReplica,
  items: CanvasItem[],
  toRevision: number,
): void {
  const { syncCursor, isCached } = replica.record.getState();
  const itemIds = items.map(item => item.id);
  items.forEach(item => replica.confirmedItems.storeItem(item));
  itemIds.forEach(itemId => rebaseUnsentOps(replica, itemId));
  replica.refreshItems(itemIds, isCached ? 'remote' : 'load');
  replica.record.setState({ syncCursor: Math.max(syncCursor, toRevision) });
}
