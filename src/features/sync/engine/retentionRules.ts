import type { ProjectRecord } from '../storage/records';

/** A recovered item counts as an edit, because it too exists only on this device. */
export function countUnsyncedEdits(record: ProjectRecord): number {
  return record.pendingOpCount + record.recoveredItemCount;
}

export function hasCachedItems(record: ProjectRecord): boolean {
  return record.isCached || record.syncCursor > 0;
}

/** After a restore to `serverDataEpoch`, cached items may be the only copy until a reload has compared them. */
export function canRemoveCachedItems(
  record: ProjectRecord,
  serverDataEpoch: string | null,
): boolean {
  const isReloadDue = record.isReloading || record.dataEpoch !== serverDataEpoch;
  return record.pendingOpCount === 0 && !(isReloadDue && hasCachedItems(record));
}

/** Returns whether the project holds no work that exists only on this device. */
export function canRemoveProject(record: ProjectRecord, serverDataEpoch: string | null): boolean {
  return (
    canRemoveCachedItems(record, serverDataEpoch) &&
    record.recoveredItemCount === 0 &&
    record.lostTexts.length === 0
  );
}
