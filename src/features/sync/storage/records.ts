import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemPatch, PendingOp } from '@inkhall/core/protocol/ops';
import type { Project } from '@inkhall/core/protocol/projects';
import type { StoreApi } from 'zustand';
import type { LocalDatabase } from '../../../shared/database/LocalDatabase';
import { RecordTable, type Partition } from '../../../shared/database/RecordTable';
import type { LostText } from '../types';

// These types are the format on disk. A later release must still read every one of them.

export interface ProjectRecord {
  project: Project;
  hasAccess: boolean;
  /** Whether a pull has ever reached the end of the project's items. */
  isCached: boolean;
  /** Every change up to this revision is in the confirmed items. */
  syncCursor: number;
  /** The server epoch that `syncCursor` and all stored revisions belong to. */
  dataEpoch: string | null;
  /** The number of server restores that this record has observed. */
  generation: number;
  /** True from a restore until the pull from revision 0 is complete. */
  isReloading: boolean;
  /** The ops up to this `sequence` may have reached the server. */
  lastSentSequence: number;
  pendingOpCount: number;
  rejectedOpCount: number;
  recoveredItemCount: number;
  lostTexts: LostText[];
  /** Whether a local value has TEXT_DRAFT_KEY. */
  hasTextDraft?: boolean;
}

/** The ProjectCatalog writes each change of this store to disk. */
export type ProjectRecordStore = StoreApi<ProjectRecord>;

export interface ItemRecord {
  /** `ProjectRecord.generation` when the item was received. */
  generation: number;
  item: CanvasItem;
}

/** `attempts` counts the requests since the last rebase, so 0 means that the server cannot have the op. */
export type QueuedOp = PendingOp & {
  /** The position in the project's queue. */
  sequence: number;
  /** For an update, the previous values of the fields in `payload`. */
  replacedValues: ItemPatch;
  isUndo: boolean;
  /** Whether the server refused the op as invalid or too large. */
  isRejected: boolean;
};

export interface LocalValueRecord {
  key: string;
  value: unknown;
}

export interface ProjectTables {
  items: RecordTable<ItemRecord>;
  pendingOps: RecordTable<QueuedOp>;
  recoveredItems: RecordTable<CanvasItem>;
  localValues: RecordTable<LocalValueRecord>;
}

export function createProjectTables(
  database: LocalDatabase,
  partition: Required<Partition>,
): ProjectTables {
  return {
    items: new RecordTable(database, 'items', partition),
    pendingOps: new RecordTable(database, 'pending_ops', partition),
    recoveredItems: new RecordTable(database, 'recovered_items', partition),
    localValues: new RecordTable(database, 'local_values', partition),
  };
}
