import type { ProjectRecord } from '../storage/records';

/** Counts the work that exists only on this device. */
export function countUnsyncedEdits(record: ProjectRecord): number {
  const { pendingOpCount, recoveredItemCount, lostTexts, hasTextDraft } = record;
  return pendingOpCount + recoveredItemCount + lostTexts.length + (hasTextDraft ? 1 : 0);
}

export function hasCachedItems(record: ProjectRecord): boolean {
  return record.isCached || record.syncCursor > 0;
}

/** After a restore to `serverDataEpoch`, cached items may be the only copy until a reload has compared them. */
export function canRemoveLocalData(record: ProjectRecord, serverDataEpoch: string | null): boolean {
  const isReloadDue = record.isReloading || record.dataEpoch !== serverDataEpoch;
  return countUnsyncedEdits(record) === 0 && !(isReloadDue && hasCachedItems(record));
}
