import type { Account } from '../../../shared/api/account';
import { findDeletedText } from '../queue/rebaseOps';
import type { ProjectReplica } from './ProjectReplica';

/** Invalidates every stored revision. The items stay visible until a pull from revision 0 replaces them. */
export function startReload(replica: ProjectReplica, dataEpoch: string | null): void {
  const { queue, record } = replica;
  replica.lastAcceptedRevision = 0;
  queue.getAllOps().forEach(op => queue.putOp({ ...op, baseRevision: 0 }));
  const generation = record.getState().generation + 1;
  record.setState({ dataEpoch, generation, syncCursor: 0, isReloading: true });
}

/** Fetches the server's data epoch, and starts a reload when it differs from that of `replica`. */
export async function checkDataEpoch(
  replica: ProjectReplica,
  account: Account,
  signal: AbortSignal,
): Promise<void> {
  await account.refreshCapabilities();
  const dataEpoch = account.getDataEpoch();
  if (!signal.aborted && dataEpoch !== replica.record.getState().dataEpoch) {
    startReload(replica, dataEpoch);
  }
}

/**
 * Moves the items that the server lacks from the board to the recovered items, with their queued
 * ops applied. An item whose first queued op creates it stays, and is sent again.
 */
export function recoverMissingItems(replica: ProjectReplica, itemIds: string[]): void {
  const { queue, confirmedItems } = replica;
  const missingItemIds = itemIds.filter(itemId => confirmedItems.getRevision(itemId) === 0);
  const lostItemIds = missingItemIds.filter(
    itemId => queue.getFirstItemOp(itemId)?.kind !== 'create',
  );

  replica.addRecoveredItems(lostItemIds);
  for (const itemId of lostItemIds) {
    const staleItem = confirmedItems.getItem(itemId);
    if (staleItem?.deleted) {
      replica.addLostTexts(findDeletedText(queue.getItemOps(itemId), staleItem));
    }
    queue.replaceItemOps(itemId, []);
  }
  missingItemIds.forEach(itemId => confirmedItems.removeItem(itemId));
  replica.refreshItems(missingItemIds, 'remote');
}
