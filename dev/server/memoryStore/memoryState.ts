import type { DocumentAsset } from '@inkhall/core/protocol/assets';
import type { Feedback } from '@inkhall/core/protocol/feedback';
import type { Role } from '@inkhall/core/protocol/projects';
import type {
  AccessTokenRecord,
  ItemRecord,
  MetadataKey,
  OpReceipt,
  ProjectRecord,
  SessionRecord,
  UserRecord,
} from '@inkhall/server/store/types';

export interface ProjectState {
  fields: Omit<ProjectRecord, 'ownerName'>;
  liveItemCount: number;
  rolesByUserId: Map<string, Role>;
  itemsById: Map<string, ItemRecord>;
  receiptsByOpId: Map<string, OpReceipt[]>;
  assetsById: Map<string, DocumentAsset>;
}

/** All data of the in-memory store. It is structured-cloneable, so that it can be saved and backed up. */
export interface MemoryState {
  usersById: Map<string, UserRecord>;
  sessionsById: Map<string, SessionRecord>;
  accessTokensByHash: Map<string, AccessTokenRecord>;
  projectsById: Map<string, ProjectState>;
  feedbackById: Map<string, { feedback: Feedback; log: string | null }>;
  metadata: Map<MetadataKey, string>;
}

export function createMemoryState(): MemoryState {
  return {
    usersById: new Map(),
    sessionsById: new Map(),
    accessTokensByHash: new Map(),
    projectsById: new Map(),
    feedbackById: new Map(),
    metadata: new Map(),
  };
}

/** Throws for a missing id, as a foreign key would. */
export function getRequired<Value>(valuesById: Map<string, Value>, id: string): Value {
  const value = valuesById.get(id);
  if (value === undefined) {
    throw new Error(`No record has id ${id}`);
  }
  return value;
}
